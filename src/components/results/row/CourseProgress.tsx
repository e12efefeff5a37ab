import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useRoom } from '../../../hooks/useRoom';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { courseTexts, moveText } from '../../../i18n/courseTexts';
import { font } from '../../../styles/fonts';
import { space, spread } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import type { Move } from '../../../types/download';
import { elapsedText } from '../../../utils/elapsedText';
import type { RowFacts } from '../../../utils/rowFacts';
import { Caption } from '../../common/Caption';
import { RANK_WIDTH } from './rowMetrics';

interface CourseProgressProps {
  facts: RowFacts;
  move?: Move;
}

/** Where a team is, what has changed, and when to expect it next. */
export const CourseProgress: React.FC<CourseProgressProps> = ({
  facts,
  move,
}) => {
  const { whereabouts, estimate } = facts;
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const { isNarrow } = useRoom();
  const texts = whereabouts && courseTexts(strings, whereabouts);
  const sighting = whereabouts?.sighting;

  return (
    <View style={[styles.block, !isNarrow && styles.underNames]}>
      {texts?.parted !== undefined && <Caption>{texts.parted}</Caption>}
      <View style={spread}>
        {texts && (
          <Text style={styles.where}>
            {texts.where}
            {sighting && ' · '}
            {sighting && (
              <Text style={font.bold}>{elapsedText(sighting.seconds)}</Text>
            )}
            {texts.standing && ` · ${texts.standing}`}
          </Text>
        )}
        {move && <Text style={styles.move}>{moveText(strings, move)}</Text>}
      </View>
      {whereabouts?.onCourse && (
        <View style={styles.track}>
          <View
            style={[
              styles.covered,
              { width: `${whereabouts.progress * 100}%` },
            ]}
            testID="results-progress-line"
          />
        </View>
      )}
      {estimate && <Caption>{strings.course.next(estimate)}</Caption>}
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    block: { gap: space.xs },
    underNames: { marginLeft: RANK_WIDTH + space.s },
    where: {
      ...font.detail,
      ...font.digits,
      maxWidth: '100%',
      color: theme.text,
    },
    move: { ...font.detail, ...font.bold, color: theme.accent },
    track: { height: 4, borderRadius: 2, backgroundColor: theme.border },
    covered: { height: 4, borderRadius: 2, backgroundColor: theme.accent },
  });
