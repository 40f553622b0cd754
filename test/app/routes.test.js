import './support/hermes';
import './support/nativeModules';
import { act, screen } from '@testing-library/react-native';
import { createApiClient } from '../../src/api/client';
import { ErrorState } from '../../src/components/ErrorState';
import { HomeTabs } from '../../src/navigation/HomeTabs';
import { STACK_ROUTES } from '../../src/navigation/stackRoutes';
import { NATIVE_SERVICES } from '../../src/services/nativeServices';
import { completeOnboarding } from '../../src/store/onboarding';
import { selectLearner } from '../../src/store/selectedLearner';
import { startSession } from '../../src/store/session';
import { listBareStrings, renderApp, waitForIdle } from './support/renderApp';
import { createRouteParams } from './support/routeParams';
import { startSeededServer } from './support/seededServer';

const TUTOR_ROUTE_NAMES = [
  'Availability',
  'LessonReportEditor',
  'RecordingReply',
  'RecordingsToReview',
  'Student',
  'TutorProfileEditor',
  'UnfinishedReports',
];
const BOTH_ROLES_ROUTE_NAMES = ['Call', 'LessonDetail', 'LessonReport', 'Recording'];
const ROUTE_NAMES = STACK_ROUTES.map(({ name }) => name);
const ADMIN_ROUTE_NAMES = ROUTE_NAMES.filter((name) => name.startsWith('Admin'));
const PARENT_ROUTE_NAMES = ROUTE_NAMES.filter(
  (name) => ![...TUTOR_ROUTE_NAMES, ...ADMIN_ROUTE_NAMES].includes(name),
);

let server;
let api;
let params;

async function openAppAs(loginName) {
  renderApp(server.url);
  await screen.findAllByRole('button');
  const session = await server.createSession(loginName);
  await act(async () => {
    await startSession(NATIVE_SERVICES, session);
    completeOnboarding();
  });
  await waitForIdle();
}

/** Opens each route in turn, and lists the bare strings and the load errors that it shows. */
async function listRenderFailures(routeNames, extraParams) {
  const { navigation } = screen.UNSAFE_root.findByType(HomeTabs).props;
  const failures = [];
  for (const name of routeNames) {
    const lessonId = params.lessonIdsByRoute[name] ?? params.lessonId;
    act(() => navigation.push(name, { ...params, lessonId, ...extraParams }));
    const loadingStrings = listBareStrings();
    await waitForIdle();
    // After a crash, the error boundary has replaced the navigator.
    if (screen.UNSAFE_root.findAllByType(HomeTabs).length === 0)
      return [...failures, `${name}: crashed`];
    const errors = screen.UNSAFE_root.findAllByType(ErrorState).map(({ props }) => props.error);
    failures.push(
      ...[...loadingStrings, ...listBareStrings(), ...errors].map((item) => `${name}: ${item}`),
    );
    act(() => navigation.popTo('Home'));
  }
  return failures;
}

beforeAll(async () => {
  server = await startSeededServer();
  api = createApiClient({ ...NATIVE_SERVICES, serverUrl: server.url });
  await startSession(NATIVE_SERVICES, await server.createSession('parent'));
  params = await createRouteParams(api);
});

afterAll(() => server.stopServer());

test("renders each of a parent's routes", async () => {
  await openAppAs('parent');
  act(() => selectLearner(params.learner));
  expect(await listRenderFailures(PARENT_ROUTE_NAMES)).toEqual([]);
});

test("renders each of a tutor's routes", async () => {
  await openAppAs('tutor');
  expect(await listRenderFailures([...TUTOR_ROUTE_NAMES, ...BOTH_ROLES_ROUTE_NAMES])).toEqual([]);
});

test.each(['parent', 'tutor'])('renders the Learn tab of a %s', async (loginName) => {
  await openAppAs(loginName);
  expect(await listRenderFailures(['Home'], { screen: 'Learn' })).toEqual([]);
});

test("renders each of an administrator's routes", async () => {
  await openAppAs('administrator');
  const [report] = (await api.get('/admin/problem-reports')).problemReports;
  expect(await listRenderFailures(ADMIN_ROUTE_NAMES, { reportId: report.id })).toEqual([]);
});
