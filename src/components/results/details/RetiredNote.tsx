import React from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { spread } from '../../../styles/metrics';
import type { Member } from '../../../types/results';
import { memberName } from '../../../utils/teamNames';
import { Caption } from '../../common/Caption';
import { StatusBadge } from '../StatusBadge';

interface RetiredNoteProps {
  member: Member;
}

export const RetiredNote: React.FC<RetiredNoteProps> = ({ member }) => {
  const { statuses } = useStrings();
  const name = memberName(member);

  return (
    <View
      accessible
      aria-label={`${name}, ${statuses.DNF}`}
      style={spread}
      testID="results-retired-note"
    >
      <Caption>{name}</Caption>
      <StatusBadge status="DNF" />
    </View>
  );
};
