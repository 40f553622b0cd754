import 'react-native-gesture-handler/jestSetup';
import './failOnConsole';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';

// A `findBy` query can wait for a content database, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// A content query runs on another thread, so its result can arrive between two steps of a test.
notifyManager.setNotifyFunction(act);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app loads its fonts before it renders. An icon would otherwise load its own, after a test ends.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// The test renderer has no native view tags, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList's own jestSetup is broken in 2.0.2, so only its three native measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(() => AsyncStorage.clear());

// React Native defines these, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);

// The library's own cleanup first yields to the event loop, where a timer could update the tree.
afterEach(cleanupAsync);
