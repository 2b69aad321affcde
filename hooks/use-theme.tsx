// The palette in force: the system's choice, unless a call screen holds it dark.
import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Theme, type Tone } from '@/constants/theme';

const ThemeContext = createContext(LIGHT);

export const useTheme = (): Theme => useContext(ThemeContext);

export const SystemTheme = ({ children }: { children: ReactNode }) => (
  <ThemeContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>
);

export const AlwaysDark = ({ children }: { children: ReactNode }) => (
  <ThemeContext value={DARK}>{children}</ThemeContext>
);

/** The colours that text and glyphs may take. */
export type Ink = Tone | 'text' | 'muted' | 'onFill';

export function useInk(ink: Ink): string {
  const colour = useTheme()[ink];
  return typeof colour === 'string' ? colour : colour.text;
}
