import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetNotifications } from '../fakes/expo-notifications';
import { keychainItems } from '../fakes/keychain';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-keychain', () => jest.requireActual('../fakes/keychain'));
jest.mock('expo-crypto', () => jest.requireActual('../fakes/expo-crypto'));
jest.mock('expo-notifications', () => jest.requireActual('../fakes/expo-notifications'));

// These throw on import without their native modules.
jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// expo-router's testing library installs this mock, with which a bottom sheet never opens.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
}));

// The test renderer has no native views, so the sheet finds no handle for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();
configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  keychainItems.clear();
  resetNotifications();
  await AsyncStorage.clear();
});
