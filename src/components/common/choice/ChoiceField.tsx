import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import { space, TOUCH_TARGET } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import { Caption } from '../Caption';
import { DialogPicker } from './DialogPicker';
import type { Choice } from './types';
import { WheelPicker } from './WheelPicker';

const SystemPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

interface ChoiceFieldProps<Value extends string> extends Choice<Value> {
  /** A segment shows its label over its value. A plain field shows the value. */
  look: 'segment' | 'plain';
  style: StyleProp<ViewStyle>;
}

export function ChoiceField<Value extends string>({
  look,
  ...props
}: ChoiceFieldProps<Value>) {
  const theme = useTheme();
  const styles = useStyles(stylesFor);
  const chosen = props.options.find(option => option.value === props.value);
  const text = chosen?.label ?? '–';

  const value = (
    <Text numberOfLines={2} style={[styles.value, styles[look]]}>
      {text}
    </Text>
  );

  return (
    <SystemPicker {...props} spokenLabel={`${props.label}: ${text}`}>
      <View style={styles.face}>
        <View style={styles.firstLine}>
          {look === 'segment' ? <Caption>{props.label}</Caption> : value}
          <ChevronDown size={16} color={theme.accent} />
        </View>
        {look === 'segment' && value}
      </View>
    </SystemPicker>
  );
}

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    face: {
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      paddingVertical: 5,
      paddingHorizontal: space.s,
    },
    firstLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    value: { flexShrink: 1, color: theme.text },
    segment: { ...font.detail, ...font.bold },
    plain: { ...font.body, paddingHorizontal: space.xs },
  });
