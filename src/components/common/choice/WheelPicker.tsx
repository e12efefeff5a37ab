import { Picker } from '@react-native-picker/picker';
import React, { useState } from 'react';
import { useTheme } from '../../../hooks/useTheme';
import { Touchable } from '../Touchable';
import { BottomSheet } from './BottomSheet';
import type { PickerProps } from './types';

/** The iOS picker is a tall inline wheel, so it waits in a sheet. */
export function WheelPicker<Value extends string>(props: PickerProps<Value>) {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={props.spokenLabel}
        onPress={() => setIsOpen(true)}
        style={props.style}
        testID={props.testID}
      >
        {props.children}
      </Touchable>
      <BottomSheet
        title={props.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Picker
          accessibilityLabel={props.label}
          selectedValue={props.value}
          onValueChange={value => props.onChange(value)}
          testID={`${props.testID}-wheel`}
        >
          {props.options.map(option => (
            <Picker.Item key={option.value} color={theme.text} {...option} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}
