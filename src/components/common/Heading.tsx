import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { font, TITLE_MAX_SCALE } from '../../styles/fonts';
import type { Theme } from '../../styles/themes';

interface HeadingProps {
  kind: 'title' | 'centredTitle' | 'section';
  children: string;
}

export const Heading: React.FC<HeadingProps> = ({ kind, children }) => {
  const styles = useStyles(stylesFor);
  const maxScale = kind === 'section' ? undefined : TITLE_MAX_SCALE;

  return (
    <Text role="heading" maxFontSizeMultiplier={maxScale} style={styles[kind]}>
      {children}
    </Text>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    title: { ...font.title, color: theme.text },
    centredTitle: { ...font.title, color: theme.text, textAlign: 'center' },
    section: { ...font.heading, color: theme.text },
  });
