import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, space } from '../../../styles/metrics';
import type { Route, Team } from '../../../types/results';
import { detailFacts } from '../../../utils/detailFacts';
import { PlaceChart } from './PlaceChart';
import { RankSummary } from './RankSummary';
import { SplitTable } from './SplitTable';

interface TeamDetailsProps {
  route: Route;
  team: Team;
}

export const TeamDetails = memo<TeamDetailsProps>(({ route, team }) => {
  const { checkpoints, places, columns, ranks, gap, curve } = detailFacts(
    route,
    team,
  );

  return (
    <View style={styles.details}>
      <SplitTable checkpoints={checkpoints} places={places} columns={columns} />
      {team.status === 'FIN' && <RankSummary ranks={ranks} gap={gap} />}
      <PlaceChart checkpoints={checkpoints} curve={curve} />
    </View>
  );
});

const styles = StyleSheet.create({
  details: { gap: space.s, padding: CARD_PADDING, paddingTop: 0 },
});
