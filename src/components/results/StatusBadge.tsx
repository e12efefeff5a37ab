import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import { radius } from '../../styles/metrics';

const TONES = {
  RUN: 'live',
  DNF: 'warning',
  DNS: 'neutral',
  DSQ: 'error',
} as const;

interface StatusBadgeProps {
  status: keyof typeof TONES;
}

export const StatusBadge: React.FC<StatusBadgeProps> = ({ status }) => {
  const { tones } = useTheme();
  return <Text style={[styles.badge, tones[TONES[status]]]}>{status}</Text>;
};

const styles = StyleSheet.create({
  badge: {
    ...font.caption,
    ...font.bold,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
