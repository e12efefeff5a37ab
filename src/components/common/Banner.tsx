import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Notice } from '../../i18n/failureNotice';
import { font } from '../../styles/fonts';
import { CARD_PADDING, radius, space } from '../../styles/metrics';

interface BannerProps extends Notice {
  testID?: string;
}

export const Banner: React.FC<BannerProps> = ({ tone, message, testID }) => {
  const { tones } = useTheme();

  return (
    <Text role="alert" style={[styles.banner, tones[tone]]} testID={testID}>
      {message}
    </Text>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...font.detail,
    paddingVertical: space.s,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
