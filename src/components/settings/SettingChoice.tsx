import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import { radius, spread } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { ChoiceField } from '../common/choice/ChoiceField';
import type { Choice } from '../common/choice/types';

export function SettingChoice<Value extends string>(props: Choice<Value>) {
  const styles = useStyles(stylesFor);

  return (
    <View style={spread}>
      <Text style={styles.label}>{props.label}</Text>
      <ChoiceField look="plain" style={styles.field} {...props} />
    </View>
  );
}

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    label: { ...font.body, color: theme.text },
    field: {
      minWidth: '45%',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: theme.tones.turquoise.backgroundColor,
    },
  });
