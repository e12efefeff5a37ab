import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Choice<Value extends string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
  testID: string;
}

/** A system's own picker, opened from the face that is passed as children. */
export interface PickerProps<Value extends string>
  extends Choice<Value>,
    PropsWithChildren {
  spokenLabel: string;
  style: StyleProp<ViewStyle>;
}
