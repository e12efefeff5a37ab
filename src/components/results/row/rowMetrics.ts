import { CARD_PADDING, TOUCH_TARGET } from '../../../styles/metrics';

/** The rank, the time and the pin are centred in this band, however tall the names. */
export const FIRST_LINE_HEIGHT = 56;

export const RANK_WIDTH = 28;

/** How far the pin reaches into the row. */
export const PIN_CLEARANCE = TOUCH_TARGET - CARD_PADDING;
