// The phone app talks to the server that its user chose, or else to the one it was built for.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'server-address';

export const useServerAddress = create(() => ({ address: process.env.EXPO_PUBLIC_SERVER_URL ?? '' }));

export const serverUrl = (path = ''): string => `${useServerAddress.getState().address}${path}`;

export async function restoreServerAddress(): Promise<void> {
  const address = await AsyncStorage.getItem(KEY);
  if (address) useServerAddress.setState({ address });
}

export async function saveServerAddress(address: string): Promise<void> {
  await AsyncStorage.setItem(KEY, address);
  useServerAddress.setState({ address });
}
