import React from 'react';
import { StyleSheet } from 'react-native';
import type { PressableProps } from 'react-native';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<PressableProps, 'style'> {
  label: string;
}

export const IconButton: React.FC<IconButtonProps> = ({ label, ...props }) => (
  <Touchable aria-label={label} style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
