import { QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const TEXT_TYPES = ['Text', 'TextInput'];
// One query's result can start the next, so the app is idle only after several quiet checks.
const IDLE_CHECK_COUNT = 3;

// The first run transforms every module of the app.
jest.setTimeout(300_000);

// The cache's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// The whole app has timers and background work, whose updates no test can wrap in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the component that index.js registers. Import nativeModules.js first. */
export function renderApp(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
}

export function waitForIdle() {
  const { client } = screen.UNSAFE_root.findByType(QueryClientProvider).props;
  let idleCheckCount = 0;
  return waitFor(
    () => {
      idleCheckCount = client.isFetching() > 0 ? 0 : idleCheckCount + 1;
      if (idleCheckCount < IDLE_CHECK_COUNT) throw new Error('queries are still fetching');
    },
    { interval: 20, timeout: 30_000 },
  );
}

/** Lists the strings outside a Text component, which only a phone's renderer rejects. */
export function listBareStrings(node = screen.toJSON()) {
  if (Array.isArray(node)) return node.flatMap((child) => listBareStrings(child));
  if (typeof node === 'string') return [node];
  return TEXT_TYPES.includes(node.type) ? [] : listBareStrings(node.children ?? []);
}
