import { font } from '../../../styles/fonts';
import { CARD_PADDING, space } from '../../../styles/metrics';

const NAME_MIN_WIDTH = 88;
/** The narrower one still holds "100:00:00". */
const COLUMN_WIDTH = { min: 78, max: 104 };

export const CELL_PADDING = 5;

/** What is left of the screen inside a row's margin, border and padding. */
export function detailsWidth(screenWidth: number): number {
  return screenWidth - 2 * (space.m + 1 + CARD_PADDING);
}

/** Sizes the split table so that only whole member columns are ever in view. */
export function tableLayout(
  { width, fontScale }: { width: number; fontScale: number },
  memberCount: number,
) {
  const room = detailsWidth(width) - NAME_MIN_WIDTH * fontScale;
  const narrowest = COLUMN_WIDTH.min * fontScale;
  const inView = Math.min(
    memberCount,
    Math.max(1, Math.floor(room / narrowest)),
  );
  const columnWidth = Math.floor(
    Math.max(narrowest, Math.min(room / inView, COLUMN_WIDTH.max * fontScale)),
  );
  const textHeight =
    (font.detail.lineHeight + font.caption.lineHeight) * fontScale;

  return {
    columnWidth,
    columnsWidth: columnWidth * inView,
    scrolls: inView < memberCount,
    // With a point to spare for the rule, and one for rounding.
    rowHeight: Math.ceil(textHeight) + 2 * CELL_PADDING + 2,
  };
}

export const memberCell = {
  alignItems: 'flex-end',
  justifyContent: 'center',
  paddingVertical: CELL_PADDING,
} as const;
