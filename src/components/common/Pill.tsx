import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import { CARD_PADDING, radius } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  /** Left out for a pill that is an action, not one of a set. */
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
}

export const Pill: React.FC<PillProps> = ({
  label,
  isSelected,
  onPress,
  testID,
}) => {
  const styles = useStyles(stylesFor);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
      testID={testID}
    >
      <Text style={[styles.pill, isSelected && styles.selected]}>{label}</Text>
    </Touchable>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    pill: {
      ...font.detail,
      paddingVertical: 6,
      paddingHorizontal: CARD_PADDING,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: theme.border,
      overflow: 'hidden',
      textAlign: 'center',
      color: theme.accent,
    },
    selected: {
      ...font.bold,
      ...theme.tones.turquoise,
      borderColor: theme.tones.turquoise.backgroundColor,
    },
  });
