// The website has no server to choose: it belongs to the one that served it.
import type { ReactNode } from 'react';

export const ServerChoice = ({ children }: { children: ReactNode }) => children;
