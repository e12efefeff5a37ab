import React from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useTheme';
import type { Theme } from '../../styles/themes';

interface PageProps extends React.PropsWithChildren {
  testID: string;
}

/** Keeps a screen clear of the status bar, the notch and the keyboard. */
export const Page: React.FC<PageProps> = ({ children, testID }) => {
  const styles = useStyles(stylesFor);
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };

  // Edge to edge, Android does not resize the window, so it needs padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, insets]}
      testID={testID}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: theme.page },
  });
