/* global jest */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has sizes. Its own jestSetup replaces FlashList with an
// export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ ...viewport }),
    measureFirstChildLayout: () => ({ ...viewport }),
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The test renderer has no native view tags, and a sheet warns about a scroll view without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// `useScrollOffset` warns for the same reason.
jest.mock('react-native-reanimated/lib/module/hook/useScrollOffset', () => ({
  useScrollOffset: () => require('react-native-reanimated').useSharedValue(0),
}));
