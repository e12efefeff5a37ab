import React, { useLayoutEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme, lightTheme } from '../../styles/themes';

export const ThemeProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const choice = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';

  // Alerts, the picker dialog and the keyboard take their colours from this.
  useLayoutEffect(() => {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};
