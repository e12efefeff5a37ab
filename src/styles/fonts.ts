import type { TextStyle } from 'react-native';

// With a fontWeight beside it, Android would fall back to the system font.
const fontFamily = 'Comfortaa-Bold';

export const font = {
  title: { fontFamily, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily, fontSize: 18, lineHeight: 26 },
  button: { fontFamily, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  bold: { fontWeight: '700' },
  digits: { fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

/** At twice its size, a screen's or a column's title would break mid-word. */
export const TITLE_MAX_SCALE = 1.4;
