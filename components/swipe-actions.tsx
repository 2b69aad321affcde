// A row's swipe actions belong to the phone app. On the website each of them is also a button somewhere.
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import type { IconName } from './icon';

export interface SwipeActionsProps {
  actions: { label: string; icon: IconName; tone: Tone; onPress: () => void }[];
  children: ReactNode;
}

export const SwipeActions = ({ children }: SwipeActionsProps) => children;
