import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerPeriodicTask } from '../../../src/services/backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const executorsByName = new Map();

beforeEach(() => {
  executorsByName.clear();
  defineTask.mockImplementation((taskName, executor) => executorsByName.set(taskName, executor));
  registerTaskAsync.mockImplementation(async (taskName) => {
    if (!executorsByName.has(taskName)) throw new Error(`Task '${taskName}' is not defined.`);
  });
});

test('registers a task with its interval in minutes', async () => {
  await registerPeriodicTask('task', jest.fn());
  expect(registerTaskAsync).toHaveBeenCalledWith('task', { minimumInterval: 720 });
});

test.each([
  ['Success', jest.fn().mockResolvedValue()],
  ['Failed', jest.fn().mockRejectedValue(new Error('storage is unavailable'))],
])('reports %s to the system', async (resultName, runTask) => {
  await registerPeriodicTask('task', runTask);
  expect(await executorsByName.get('task')()).toBe(BackgroundTaskResult[resultName]);
});
