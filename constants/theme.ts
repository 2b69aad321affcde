// The design tokens. Every pairing of text and ground here keeps a contrast of 4.5.

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

export interface Accent {
  /** Dots, bars and stars. */
  base: string;
  /** Text and glyphs on the page, a surface or `tint`. */
  text: string;
  /** A solid ground under `onFill`. */
  fill: string;
  tint: string;
  /** The border of a tinted card. */
  line: string;
}

export interface Theme extends Record<Tone, Accent> {
  dark: boolean;
  page: string;
  surface: string;
  /** Tracks, idle keys, and the row under the pointer. */
  wash: string;
  text: string;
  muted: string;
  border: string;
  fieldBorder: string;
  onFill: string;
  scrim: string;
}

const accent = (base: string, text: string, fill: string): Accent => ({
  base,
  text,
  fill,
  tint: `${base}1A`,
  line: `${base}40`,
});

export const LIGHT: Theme = {
  dark: false,
  page: '#F8FAFF',
  surface: '#FFFFFF',
  wash: '#0D1F3C0D',
  text: '#0D0F14',
  muted: '#586170',
  border: '#E2E8F0',
  fieldBorder: '#C3CCDA',
  onFill: '#FFFFFF',
  scrim: '#00000066',
  primary: accent('#0057FF', '#004BDE', '#0057FF'),
  success: accent('#00C896', '#006E50', '#00825F'),
  warning: accent('#FF9500', '#8F4D00', '#A85B00'),
  danger: accent('#FF3B30', '#B81D14', '#D92D20'),
  violet: accent('#8B5CF6', '#6731D0', '#7C3AED'),
  neutral: accent('#8892A2', '#4B5563', '#374151'),
};

export const DARK: Theme = {
  dark: true,
  page: '#0D0F14',
  surface: '#161A24',
  wash: '#FFFFFF14',
  text: '#F0F4FF',
  muted: '#9AA4B7',
  border: '#232B3D',
  fieldBorder: '#39445C',
  onFill: '#FFFFFF',
  scrim: '#000000A6',
  primary: accent('#3D7FFF', '#7AA7FF', '#2563EB'),
  success: accent('#00E5A8', '#00E5A8', '#00825F'),
  warning: accent('#FFB340', '#FFB340', '#A85B00'),
  danger: accent('#FF453A', '#FF857D', '#D92D20'),
  violet: accent('#8B5CF6', '#B9A0FF', '#7C3AED'),
  neutral: accent('#8B95A8', '#B4BDCE', '#3A4459'),
};

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** From this window width the rail replaces the tabs. */
export const WIDE_FROM = 900;
export const DOCK_WIDTH = 340;
/** Forms and settings stop growing here. */
export const COLUMN_WIDTH = 720;
