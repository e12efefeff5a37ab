import React from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import { radius, space } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { Touchable } from './Touchable';

interface MainButtonProps {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
  testID: string;
}

export const MainButton: React.FC<MainButtonProps> = ({
  label,
  isBusy = false,
  onPress,
  testID,
}) => {
  const { tones } = useTheme();
  const styles = useStyles(stylesFor);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
      testID={testID}
    >
      {isBusy && <ActivityIndicator color={tones.turquoise.color} />}
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
};

const stylesFor = ({ tones }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: space.s,
      minWidth: '70%',
      maxWidth: '100%',
      paddingVertical: 13,
      paddingHorizontal: space.m,
      borderRadius: radius.button,
      backgroundColor: tones.turquoise.backgroundColor,
    },
    label: {
      ...font.button,
      flexShrink: 1,
      textAlign: 'center',
      color: tones.turquoise.color,
    },
  });
