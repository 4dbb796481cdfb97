import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view tag for this hook to subscribe to.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useScrollViewOffset: () => reanimated.useSharedValue(0),
  };
});

// A React or library warning fails the test that caused it.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
