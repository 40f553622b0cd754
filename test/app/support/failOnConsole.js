import { format } from 'node:util';

const messages = [];

// A test that expects such a message replaces the method with `jest.spyOn`.
for (const methodName of ['error', 'warn']) {
  const printMessage = console[methodName];
  console[methodName] = (...parameters) => {
    messages.push(`console.${methodName}: ${format(...parameters)}`);
    printMessage(...parameters);
  };
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
