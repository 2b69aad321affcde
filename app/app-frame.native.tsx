// The outermost view on a phone: the root for gestures, behind the splash screen until there is something to show.
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppFrame as WebFrame } from './app-frame';

preventAutoHideAsync().catch(console.warn);

export const AppFrame: typeof WebFrame = function AppFrame({ ready, fontsLoaded, children }) {
  useEffect(() => {
    if (ready && fontsLoaded) hide();
  }, [ready, fontsLoaded]);
  return <GestureHandlerRootView style={{ flex: 1 }}>{fontsLoaded && children}</GestureHandlerRootView>;
};
