import 'react-native-gesture-handler/jestSetup';

// Libraries that draw with native code. The app's own services are handed in, not mocked.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image', () => ({Image: 'Image'}));
jest.mock('expo-localization', () => ({useLocales: jest.fn()}));

// Metro takes this component's source. Jest would take its build, which has lost its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The drawer's use of a deprecated module would be reported once for every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

require('react-native-reanimated').setUpTests();
