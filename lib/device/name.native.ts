// How this phone appears in the list of signed-in devices.
import Constants from 'expo-constants';

export const deviceName = (): string => `App on ${Constants.deviceName ?? 'a phone'}`.slice(0, 100);
