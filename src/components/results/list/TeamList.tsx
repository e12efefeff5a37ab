import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useLayoutEffect, useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useRowAnchor } from '../../../hooks/useRowAnchor';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import {
  selectIsSearching,
  selectListItems,
  selectQuery,
} from '../../../store/selectors';
import { download } from '../../../store/thunks/download';
import { space } from '../../../styles/metrics';
import type { ListItem } from '../../../types/list';
import { itemKey } from '../../../utils/listKeys';
import type { Scope } from '../../../utils/selectionFallback';
import { ListEntry } from './ListEntry';

interface TeamListProps {
  scope: Scope;
  header?: React.ReactElement;
}

/** `useRowAnchor` does this job instead. */
const NO_ANCHORING = { disabled: true };

/** Rows of one status have the same parts, so they recycle into each other. */
function itemType(item: ListItem): string {
  return 'kind' in item ? item.kind : item.status;
}

export const TeamList: React.FC<TeamListProps> = ({ scope, header }) => {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectListItems);
  const query = useAppSelector(selectQuery);
  // Set for any other download, `refreshing` would shift the list on iOS.
  const isPulled = useAppSelector(state => state.download.running === 'pull');

  const list = useRef<FlashListRef<ListItem>>(null);
  const anchor = useRowAnchor(list);
  // A pin does not change search results, so there is nothing to hold against.
  const holdRow = useAppSelector(selectIsSearching)
    ? undefined
    : anchor.holdRow;
  useScrollToTop(list);

  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scope.race.id, scope.route?.id, scope.categoryId, query]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <ListEntry item={item} scope={scope} holdRow={holdRow} />
    ),
    [scope, holdRow],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={itemKey}
      getItemType={itemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_ANCHORING}
      onCommitLayoutEffect={anchor.restoreRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={() => dispatch(download('pull'))}
          tintColor={theme.accent}
          colors={[theme.accent]}
          progressBackgroundColor={theme.card}
        />
      }
      contentContainerStyle={styles.content}
      testID="results-team-list"
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.m, paddingBottom: space.s },
});
