import { configure } from '@testing-library/react-native';

// The screens wait for real files and image conversion, which can exceed the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Each library's own Jest mock replaces its native module.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's preset makes this a mock function, which would record React's calls for every rendered component.
performance.now = () => Date.now();
