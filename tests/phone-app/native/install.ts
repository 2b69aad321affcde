// Puts the stand-ins where native code would be, so that the libraries' own JavaScript runs above them.
import { afterAll, jest } from '@jest/globals';
import { AppState, Linking, NativeModules, PermissionsAndroid } from 'react-native';
import { endWorld } from '../rig/remote';
import { callModule } from './call-screen';
import { systemModules } from './system';
import { microphone, webRtcModule } from './webrtc';

const modules: Record<string, object | null> = { ...systemModules, ExpoGo: null, ExpoCallKitTelecom: callModule };
const core = jest.requireMock<any>('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const otherwise = core[lookUp];
  core[lookUp] = (name: string) => (name in modules ? modules[name] : otherwise(name));
}

NativeModules.WebRTCModule = webRtcModule;
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) NativeModules[`RNC${picker}Picker`] = {};
PermissionsAndroid.request = async () => (microphone.allowed ? 'granted' : 'denied');
AppState.currentState = 'active';
// The app changes by itself as the server speaks, which no `act` can wrap.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
// By its path, since the package's name leads a phone to its browser stub.
const NodeSocket = jest.requireActual<any>('../../../node_modules/ws/index.js');
// A phone's socket only closes on an error, where Node's throws unless something listens.
globalThis.WebSocket = class extends NodeSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
} as any;
Linking.openSettings = jest.fn(async () => {});
Linking.openURL = jest.fn(async () => {});

jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});

afterAll(endWorld);
