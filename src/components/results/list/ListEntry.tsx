import React from 'react';
import type { ListItem } from '../../../types/list';
import type { Team } from '../../../types/results';
import { hasRunningTeams } from '../../../utils/courseOrder';
import type { Scope } from '../../../utils/selectionFallback';
import { TeamRow } from '../row/TeamRow';
import { NoMatch, NoTeams } from './ListMessage';
import { OfferPills } from './OfferPills';
import { OrderPills } from './OrderPills';
import { SectionHeading } from './SectionHeading';

interface ListEntryProps {
  item: ListItem;
  scope: Scope;
  holdRow?: (team: Team) => void;
}

export const ListEntry: React.FC<ListEntryProps> = ({
  item,
  scope,
  holdRow,
}) => {
  const { race, route, categoryId } = scope;

  const teamRow = (team: Team, isPinnedCopy: boolean) =>
    route && (
      <TeamRow
        team={team}
        route={route}
        raceId={race.id}
        categoryId={categoryId}
        isPinnedCopy={isPinnedCopy}
        holdRow={holdRow}
      />
    );

  if (!('kind' in item)) {
    return teamRow(item, false);
  }
  switch (item.kind) {
    case 'pinnedHeading':
      return <SectionHeading section="pinned" />;
    case 'pinnedTeam':
      return teamRow(item.team, true);
    case 'pinsElsewhere':
      return <OfferPills offers={item.offers} />;
    case 'teamsHeading':
      return (
        <SectionHeading section="allTeams">
          {route && hasRunningTeams(route) && <OrderPills />}
        </SectionHeading>
      );
    case 'noTeams':
      return <NoTeams />;
    case 'noMatch':
      return <NoMatch query={item.query} offers={item.offers} />;
  }
};
