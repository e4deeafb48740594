/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Converting the props of hundreds of shapes for the native side slows every screen test.
// illustrations.test.tsx draws with the real library.
jest.mock('react-native-svg', () => {
  const { createElement } = require('react');
  const names = [
    'Circle',
    'ClipPath',
    'Defs',
    'Ellipse',
    'G',
    'Image',
    'Line',
    'LinearGradient',
    'Mask',
    'Path',
    'Polygon',
    'Polyline',
    'RadialGradient',
    'Rect',
    'Stop',
    'Text',
    'Use',
  ];
  const Svg = (props) => createElement('Svg', props);
  const shapes = Object.fromEntries(names.map((name) => [name, `Svg${name}`]));
  return { __esModule: true, default: Svg, Svg, ...shapes };
});
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The preset's `performance.now` is a mock, which records each of React's millions of calls.
performance.now = Date.now;

// React captures a stack for every element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 8;
