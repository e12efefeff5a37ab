import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { spokenSplit } from '../../../i18n/spoken';
import { font } from '../../../styles/fonts';
import type { Theme } from '../../../styles/themes';
import { differenceText, elapsedText } from '../../../utils/elapsedText';
import type { Split } from '../../../utils/legTimes';
import { Caption } from '../../common/Caption';
import { StatusBadge } from '../StatusBadge';
import { memberCell } from './tableLayout';

interface SplitCellProps {
  /** Whose time it is, and where: a screen reader has no columns to go by. */
  subject: string;
  split: Split;
  width: number;
}

export const SplitCell: React.FC<SplitCellProps> = ({
  subject,
  split,
  width,
}) => {
  const strings = useStrings();
  const styles = useStyles(stylesFor);

  return (
    <View
      accessible
      aria-label={`${subject}, ${spokenSplit(strings, split)}`}
      style={[memberCell, { width }]}
    >
      {split.kind === 'good' && (
        <>
          <Text style={styles.good}>{elapsedText(split.seconds)}</Text>
          <Caption>{differenceText(split.leg)}</Caption>
        </>
      )}
      {split.kind === 'doubtful' && (
        <>
          <Text style={styles.muted}>{elapsedText(split.seconds)}</Text>
          <Caption>{strings.details.doubtful}</Caption>
        </>
      )}
      {split.kind === 'missing' && <Text style={styles.muted}>–</Text>}
      {split.kind === 'dnf' && <StatusBadge status="DNF" />}
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    good: { ...font.detail, ...font.digits, ...font.bold, color: theme.text },
    muted: { ...font.detail, ...font.digits, color: theme.quiet },
  });
