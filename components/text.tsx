// The one text component, and with it the type scale.
import { Text as PlainText, type TextProps as PlainTextProps, type TextStyle } from 'react-native';
import { typeface } from '@/constants/typeface';
import { type Ink, useInk } from '@/hooks/use-theme';

type Weight = 300 | 400 | 500 | 600 | 700;

const VARIANTS = {
  display: { size: 26, weight: 700, ink: 'text' },
  title: { size: 22, weight: 700, ink: 'text' },
  heading: { size: 17, weight: 600, ink: 'text' },
  strong: { size: 15, weight: 600, ink: 'text' },
  body: { size: 15, weight: 400, ink: 'text' },
  label: { size: 13, weight: 600, ink: 'text' },
  detail: { size: 13, weight: 400, ink: 'muted' },
  small: { size: 12, weight: 400, ink: 'muted' },
  caption: { size: 11, weight: 700, ink: 'muted' },
} satisfies Record<string, { size: number; weight: Weight; ink: Ink }>;

export interface TextProps extends PlainTextProps {
  variant?: keyof typeof VARIANTS;
  color?: Ink;
  size?: number;
  /** 300 holds ASCII only: it is for dialled digits. */
  weight?: Weight;
  center?: boolean;
  /** Gives digits one width, so that a timer doesn't shake. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, size, weight, center, tabular, style, ...rest }: TextProps) {
  const look = VARIANTS[variant];
  const fontSize = size ?? look.size;
  const type: TextStyle = {
    color: useInk(color ?? look.ink),
    fontFamily: typeface(weight ?? look.weight),
    fontSize,
    lineHeight: Math.round(fontSize * (fontSize < 20 ? 1.4 : 1.25)),
    ...(variant === 'caption' && { textTransform: 'uppercase', letterSpacing: 0.8 }),
    ...(center && { textAlign: 'center' }),
    ...(tabular && { fontVariant: ['tabular-nums'] }),
  };
  return <PlainText maxFontSizeMultiplier={2} {...rest} style={[type, style]} />;
}
