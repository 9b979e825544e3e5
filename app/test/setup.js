import 'intl-pluralrules';
import {NativeModules} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {configure} from '@testing-library/react-native';
import {notifeeModule} from './fakePhone';

NativeModules.NotifeeApiModule = notifeeModule;
setUpTests();
configure({asyncUtilTimeout: 20000});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => require('./fakeLocalize'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

// Reanimated sets up its frame callbacks on a real timer, before a test may fake them.
beforeAll(() => new Promise(resolve => setTimeout(resolve, 50)));
