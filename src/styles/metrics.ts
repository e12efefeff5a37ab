export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32 };

export const radius = { card: 12, panel: 16, pill: 18, button: 30, round: 999 };

export const CARD_PADDING = 12;

export const TOUCH_TARGET = 44;

/** Two ends of a line, which become two lines when the text is large. */
export const spread = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: space.s,
} as const;
