import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// The preset reports version 1000, for which React Navigation calls a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configure({ asyncUtilTimeout: 20_000 });

// Only libraries with native code are mocked, each with the mock that it ships where it has one.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 700 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 44 }),
  };
});

// Jest has no layout engine, so every view reports one fixed size when it mounts.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const React = require('react');
  const MockView = jest.requireActual('@react-native/jest-preset/jest/mocks/View').default;
  class View extends MockView {
    componentDidMount() {
      this.props.onLayout?.({
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
        persist() {},
      });
    }

    render() {
      return React.createElement('View', this.props);
    }
  }
  return { __esModule: true, default: View };
});

// The app's real services resolve between a test's steps, so tests wait with `findBy…` queries
// instead of enclosing every update in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A warning from React or from a library fails the test that caused it.
let consoleMessages = [];
for (const method of ['error', 'warn']) {
  console[method] = (...parts) =>
    consoleMessages.push(
      require('node:util')
        .format(...parts)
        .slice(0, 1500),
    );
}

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0)
    throw new Error(`console output during the test:\n${messages.slice(0, 3).join('\n')}`);
});

// @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's, but here it is Expo's,
// which knows only UTF-8. Loading it without Buffer runs the code that a phone runs.
const NodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = NodeBuffer;
