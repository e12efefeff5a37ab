import React from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import type { Theme } from '../../styles/themes';

interface CaptionProps extends Omit<TextProps, 'style'> {
  isCentred?: boolean;
}

export const Caption: React.FC<CaptionProps> = ({ isCentred, ...props }) => {
  const styles = useStyles(stylesFor);
  return <Text {...props} style={[styles.text, isCentred && styles.centred]} />;
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    text: { ...font.caption, ...font.digits, color: theme.quiet },
    centred: { textAlign: 'center' },
  });
