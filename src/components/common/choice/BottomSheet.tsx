import React from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import { radius, space, spread } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import { Heading } from '../Heading';
import { Touchable } from '../Touchable';

interface BottomSheetProps extends React.PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export const BottomSheet: React.FC<BottomSheetProps> = ({
  title,
  isOpen,
  onClose,
  children,
}) => {
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const { bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: bottom }]}
      >
        <View style={spread}>
          <Heading kind="section">{title}</Heading>
          <Touchable
            aria-label={strings.done}
            onPress={onClose}
            testID="sheet-done-button"
          >
            <Text style={styles.done}>{strings.done}</Text>
          </Touchable>
        </View>
        {children}
      </View>
    </Modal>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
    sheet: {
      paddingTop: space.s,
      paddingHorizontal: space.m,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
      backgroundColor: theme.card,
    },
    done: { ...font.button, color: theme.accent },
  });
