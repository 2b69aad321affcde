// What a screen may ask about the place in which it is drawn.
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/constants/theme';

export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

export interface Pane {
  /** False while another screen covers this one. */
  active: boolean;
  /** Whether the header offers a way back. */
  back: boolean;
  /** False above the tab bar, which keeps clear of the home bar itself. */
  reachesBottom: boolean;
}

export const PaneContext = createContext<Pane>({ active: true, back: false, reachesBottom: true });

export const usePane = (): Pane => useContext(PaneContext);
