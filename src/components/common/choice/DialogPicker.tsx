import { Picker } from '@react-native-picker/picker';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import type { PickerProps } from './types';

/** Android's picker opens its own dialog, so it lies unseen over our face. */
export function DialogPicker<Value extends string>(props: PickerProps<Value>) {
  const { isDark } = useTheme();

  return (
    <View style={props.style}>
      <View aria-hidden>{props.children}</View>
      <Picker<Value | null>
        // The dialog takes its colours when the picker is made.
        key={isDark ? 'dark' : 'light'}
        mode="dialog"
        prompt={props.label}
        accessibilityLabel={props.spokenLabel}
        selectedValue={props.value}
        onValueChange={value => value !== null && props.onChange(value)}
        style={styles.picker}
        testID={props.testID}
      >
        {props.options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is zero.
    opacity: 0.01,
  },
});
