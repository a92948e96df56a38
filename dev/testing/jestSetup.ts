import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { removeTemporaryDirectories } from './createTemporaryDirectory';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList renders no row until it has measured itself. Its own jestSetup.js cannot be used,
// because it replaces FlashList with an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
afterAll(removeTemporaryDirectories);
