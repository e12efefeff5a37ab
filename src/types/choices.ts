export interface Pin {
  raceId: string;
  teamId: string;
  pinnedAt: string;
}

/** No id is empty, so this can stand beside the ids of real categories. */
export const ALL_CATEGORIES = '';

export interface Selection {
  raceId: string;
  routeId: string;
  categoryId: string;
}

export const LIST_ORDERS = ['results', 'course'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

export const LANGUAGE_CHOICES = ['system', 'cs', 'en'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];
