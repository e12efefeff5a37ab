import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { radius, space } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { Heading } from './Heading';

interface PanelProps extends React.PropsWithChildren {
  title: string;
}

export const Panel: React.FC<PanelProps> = ({ title, children }) => {
  const styles = useStyles(stylesFor);

  return (
    <View style={styles.panel}>
      <Heading kind="section">{title}</Heading>
      {children}
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    panel: {
      gap: space.s,
      padding: space.m,
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  });
