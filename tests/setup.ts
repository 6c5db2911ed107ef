import * as fc from 'fast-check';
import { Dimensions } from 'react-native';

// The presets default to a tablet-sized window at twice the font size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

fc.configureGlobal({ seed: 20270111, numRuns: 200 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList renders no row until it has measured a non-zero size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));
