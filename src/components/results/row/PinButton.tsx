import Pin from 'lucide-react-native/icons/pin';
import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { useTheme } from '../../../hooks/useTheme';
import { CARD_PADDING } from '../../../styles/metrics';
import { IconButton } from '../../common/IconButton';
import { FIRST_LINE_HEIGHT } from './rowMetrics';

interface PinButtonProps {
  teamName: string;
  isPinned: boolean;
  onPress: () => void;
  testID: string;
}

// The drawing is the costliest part of a row, and the same for the next team.
const PinIcon = memo(Pin);

export const PinButton: React.FC<PinButtonProps> = ({
  teamName,
  isPinned,
  onPress,
  testID,
}) => {
  const { row } = useStrings();
  const theme = useTheme();

  return (
    <View style={styles.corner}>
      <IconButton
        label={isPinned ? row.unpin(teamName) : row.pin(teamName)}
        aria-selected={isPinned}
        onPress={onPress}
        testID={testID}
      >
        <PinIcon
          size={22}
          color={isPinned ? theme.accent : theme.quiet}
          fill={isPinned ? theme.accent : 'none'}
        />
      </IconButton>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: CARD_PADDING,
    right: 0,
    height: FIRST_LINE_HEIGHT,
    justifyContent: 'center',
  },
});
