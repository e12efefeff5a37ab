import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import { space } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import type { Member } from '../../../types/results';
import { memberName } from '../../../utils/teamNames';
import { StatusBadge } from '../StatusBadge';
import { memberCell } from './tableLayout';

interface MemberHeadingProps {
  member: Member;
  width: number;
}

export const MemberHeading: React.FC<MemberHeadingProps> = ({
  member,
  width,
}) => {
  const { statuses } = useStrings();
  const styles = useStyles(stylesFor);
  const { name, status } = member;

  return (
    <View
      accessible
      aria-label={`${memberName(member)}, ${statuses[status]}`}
      style={[memberCell, { width }]}
      testID="results-member-heading"
    >
      <Text style={styles.name}>{name.replace(' ', '\n')}</Text>
      {(status === 'DNS' || status === 'DSQ') && (
        <StatusBadge status={status} />
      )}
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    name: {
      ...font.detail,
      maxWidth: '100%',
      paddingLeft: space.xs,
      textAlign: 'right',
      color: theme.quiet,
    },
  });
