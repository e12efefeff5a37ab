import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { useStyles } from '../../hooks/useTheme';
import { selectResults } from '../../store/selectors';
import { select } from '../../store/thunks/browse';
import { radius } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { ALL_CATEGORIES } from '../../types/choices';
import { selectionOf } from '../../utils/selectionFallback';
import type { Scope } from '../../utils/selectionFallback';
import { ChoiceField } from '../common/choice/ChoiceField';

interface FilterBarProps {
  scope: Scope;
}

/** Holds the longest label, "Kategorie", and its chevron. */
const LABEL_WIDTH = 88;

function optionsOf(items: { id: string; name: string }[] = []) {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

export const FilterBar: React.FC<FilterBarProps> = ({ scope }) => {
  const { filters } = useStrings();
  const styles = useStyles(stylesFor);
  const { isNarrow, fontScale } = useRoom();
  const dispatch = useAppDispatch();
  const races = useAppSelector(selectResults)?.races ?? [];
  const selection = selectionOf(scope);
  const segment = [styles.segment, { minWidth: LABEL_WIDTH * fontScale }];

  return (
    <View style={[styles.bar, !isNarrow && styles.inOneRow]}>
      <ChoiceField
        look="segment"
        label={filters.race}
        value={selection.raceId}
        options={races.map(({ id, label }) => ({ value: id, label }))}
        onChange={raceId => dispatch(select({ raceId }))}
        style={segment}
        testID="results-race-picker"
      />
      <ChoiceField
        look="segment"
        label={filters.route}
        value={selection.routeId}
        options={optionsOf(scope.race.routes)}
        onChange={routeId => dispatch(select({ routeId }))}
        style={segment}
        testID="results-route-picker"
      />
      <ChoiceField
        look="segment"
        label={filters.category}
        value={selection.categoryId}
        options={[
          { value: ALL_CATEGORIES, label: filters.all },
          ...optionsOf(scope.route?.categories),
        ]}
        onChange={categoryId => dispatch(select({ categoryId }))}
        style={segment}
        testID="results-category-picker"
      />
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    // The bar's own colour shows through the gaps, as dividers.
    bar: {
      gap: 1,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: theme.tones.turquoise.backgroundColor,
      backgroundColor: theme.border,
      overflow: 'hidden',
    },
    inOneRow: { flexDirection: 'row' },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      backgroundColor: theme.card,
    },
  });
