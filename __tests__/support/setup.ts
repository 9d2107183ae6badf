import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { useDevStore } from '@/dev/dev.store';
import { useSessionStore } from '@/stores/session.store';
import { setPhoneLocale } from './fakeLocalization';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-localization', () => jest.requireActual('./fakeLocalization'));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });
fc.configureGlobal({ seed: 1, numRuns: 100 });

beforeEach(async () => {
  jest.useRealTimers();
  useSessionStore.setState(useSessionStore.getInitialState());
  useDevStore.setState(useDevStore.getInitialState());
  setPhoneLocale('en', 'uk');
  await AsyncStorage.clear();
});

// @react-navigation/stack reads this deprecated export when it loads.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated'))
    printWarning(...args);
};
