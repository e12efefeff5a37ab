import { createContext, useContext, useMemo } from 'react';
import { lightTheme } from '../styles/themes';
import type { Theme } from '../styles/themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(stylesFor: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => stylesFor(theme), [stylesFor, theme]);
}
