import React from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import { space } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { Heading } from './Heading';
import { Logo } from './Logo';

interface PosterProps extends React.PropsWithChildren {
  title: string;
  text: string;
}

/** A whole screen that says one thing, with its actions as children. */
export const Poster: React.FC<PosterProps> = ({ title, text, children }) => {
  const styles = useStyles(stylesFor);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Logo />
      <Heading kind="centredTitle">{title}</Heading>
      <Text style={styles.text}>{text}</Text>
      {children}
    </ScrollView>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: space.m,
      paddingVertical: space.xl,
      paddingHorizontal: space.m,
    },
    text: {
      ...font.body,
      marginBottom: space.s,
      marginHorizontal: space.m,
      textAlign: 'center',
      color: theme.quiet,
    },
  });
