// The outermost view. The website needs no gesture root and no splash screen.
import type { ReactNode } from 'react';

export const AppFrame = ({ children }: { ready: boolean; fontsLoaded: boolean; children: ReactNode }) => children;
