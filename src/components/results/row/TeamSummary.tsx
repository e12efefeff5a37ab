import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useRoom } from '../../../hooks/useRoom';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import { space, spread } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import { elapsedText } from '../../../utils/elapsedText';
import type { RowFacts } from '../../../utils/rowFacts';
import { Caption } from '../../common/Caption';
import { StatusBadge } from '../StatusBadge';
import { FIRST_LINE_HEIGHT, PIN_CLEARANCE, RANK_WIDTH } from './rowMetrics';

interface TeamSummaryProps {
  facts: RowFacts;
}

/** Rank, names and time. Short of room, the names take a line of their own. */
export const TeamSummary: React.FC<TeamSummaryProps> = ({ facts }) => {
  const { team, names, categoryName, rank } = facts;
  const { row } = useStrings();
  const styles = useStyles(stylesFor);
  const { isNarrow } = useRoom();

  const nameBlock = (
    <View style={!isNarrow && styles.names}>
      <Text style={styles.title}>{names.title}</Text>
      {names.members !== '' && (
        <Text style={styles.members}>{names.members}</Text>
      )}
      <Caption>
        {team.bib ? `${categoryName} · ${team.bib}` : categoryName}
      </Caption>
    </View>
  );

  return (
    <>
      <View style={[styles.line, isNarrow && spread]}>
        <View style={styles.end}>
          {rank.value !== undefined && (
            <>
              <Text style={styles.rank} testID="results-rank-text">
                {rank.value}
              </Text>
              {rank.labelledOverall && <Caption>{row.overall}</Caption>}
            </>
          )}
        </View>
        {!isNarrow && nameBlock}
        <View style={styles.end}>
          {team.status === 'FIN' ? (
            <Text style={styles.time}>
              {team.totalSeconds ? elapsedText(team.totalSeconds) : '–'}
            </Text>
          ) : (
            <StatusBadge status={team.status} />
          )}
        </View>
      </View>
      {isNarrow && nameBlock}
    </>
  );
};

const figure = { ...font.body, ...font.bold, ...font.digits };

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      columnGap: space.s,
      paddingRight: PIN_CLEARANCE,
    },
    end: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: RANK_WIDTH,
      minHeight: FIRST_LINE_HEIGHT,
    },
    rank: { ...figure, fontSize: 18, color: theme.accent },
    time: { ...figure, color: theme.text },
    names: { flex: 1, alignSelf: 'center' },
    title: { ...font.body, ...font.bold, color: theme.text },
    members: { ...font.detail, color: theme.quiet },
  });
