import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { lightTheme } from '../styles/themes';
import type { Theme } from '../styles/themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

// Once a theme, not once a mount: an open row has dozens of like cells.
const stylesOnce = weakMapMemoize(
  <Styles>(stylesFor: (theme: Theme) => Styles, theme: Theme) =>
    stylesFor(theme),
);

export function useStyles<Styles>(stylesFor: (theme: Theme) => Styles): Styles {
  return stylesOnce(stylesFor, useTheme());
}
