import React, { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { spokenRow } from '../../../i18n/spoken';
import { rowToggled } from '../../../store/browseSlice';
import {
  selectIsOpen,
  selectIsPinned,
  selectMove,
} from '../../../store/selectors';
import { togglePin } from '../../../store/thunks/pins';
import { CARD_PADDING, radius, space } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import type { Route, Team } from '../../../types/results';
import { rowId, rowKey } from '../../../utils/listKeys';
import { rowFacts } from '../../../utils/rowFacts';
import { Touchable } from '../../common/Touchable';
import { TeamDetails } from '../details/TeamDetails';
import { CourseProgress } from './CourseProgress';
import { PinButton } from './PinButton';
import { TeamSummary } from './TeamSummary';

interface TeamRowProps {
  team: Team;
  route: Route;
  raceId: string;
  categoryId: string;
  isPinnedCopy: boolean;
  /** Keeps the row where it is on the screen through the next change of the list. */
  holdRow?: (team: Team) => void;
}

export const TeamRow = memo<TeamRowProps>(props => {
  const { team, route, raceId, categoryId, isPinnedCopy, holdRow } = props;
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const dispatch = useAppDispatch();

  const teamRef = { raceId, teamId: team.id };
  const key = rowKey(team, isPinnedCopy);
  const id = rowId(raceId, key);
  const isOpen = useAppSelector(state => selectIsOpen(state, id));
  const isPinned = useAppSelector(state => selectIsPinned(state, teamRef));
  const move = useAppSelector(state =>
    isPinnedCopy ? selectMove(state, teamRef) : undefined,
  );

  const isFollowed = isPinnedCopy || isOpen;
  const facts = useMemo(
    () => rowFacts(route, team, { categoryId, isFollowed }),
    [route, team, categoryId, isFollowed],
  );

  const pinOrUnpin = () => {
    if (!isPinnedCopy) {
      holdRow?.(team);
    }
    dispatch(togglePin(teamRef));
  };

  // The pin lies over the row, not in it, so a screen reader can reach it.
  return (
    <View style={styles.card} testID={`results-${key}-row`}>
      <Touchable
        aria-label={spokenRow(strings, facts, move)}
        aria-expanded={isOpen}
        onPress={() => dispatch(rowToggled(id))}
        style={styles.head}
        testID={`results-${key}-button`}
      >
        <TeamSummary facts={facts} />
        {(facts.whereabouts || move) && (
          <CourseProgress facts={facts} move={move} />
        )}
      </Touchable>
      <PinButton
        teamName={facts.names.title}
        isPinned={isPinned}
        onPress={pinOrUnpin}
        testID={`results-${key}-pin`}
      />
      {isOpen && <TeamDetails key={id} route={route} team={team} />}
    </View>
  );
});

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    card: {
      marginBottom: space.s,
      borderRadius: radius.card,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    head: { gap: space.xs, padding: CARD_PADDING },
  });
