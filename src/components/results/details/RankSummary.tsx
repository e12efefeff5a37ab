import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { spokenTime } from '../../../i18n/spoken';
import { font } from '../../../styles/fonts';
import { spread } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import type { DetailFacts } from '../../../utils/detailFacts';
import { differenceText } from '../../../utils/elapsedText';
import { Caption } from '../../common/Caption';

type RankSummaryProps = Pick<DetailFacts, 'ranks' | 'gap'>;

export const RankSummary: React.FC<RankSummaryProps> = ({ ranks, gap }) => {
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const { details } = strings;

  return (
    <>
      <View style={spread}>
        {ranks.map(({ kind, rank, outOf }) => (
          <View
            key={kind}
            accessible
            style={styles.rank}
            testID={`results-${kind}-rank`}
          >
            <Caption>{details.ranks[kind]}</Caption>
            <Text style={styles.outOf}>
              <Text style={styles.figure}>
                {rank ? details.rank(rank) : '–'}
              </Text>
              {outOf !== undefined && ` ${details.outOf(outOf)}`}
            </Text>
          </View>
        ))}
      </View>
      {gap !== undefined && (
        <View
          accessible
          aria-label={`${details.gap}, ${spokenTime(strings, gap)}`}
          style={spread}
        >
          <Caption>{details.gap}</Caption>
          <Text style={styles.figure}>{differenceText(gap)}</Text>
        </View>
      )}
    </>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    rank: { maxWidth: '100%' },
    figure: { ...font.body, ...font.digits, ...font.bold, color: theme.text },
    outOf: { ...font.body, ...font.digits, color: theme.quiet },
  });
