import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useRoom } from '../../hooks/useRoom';
import { space } from '../../styles/metrics';
import type { Scope } from '../../utils/selectionFallback';
import { DownloadBanner } from '../common/DownloadBanner';
import { UnsavedBanner } from '../common/UnsavedBanner';
import { FilterBar } from './FilterBar';
import { TeamList } from './list/TeamList';
import { ResultsHeader } from './ResultsHeader';
import { SearchField } from './SearchField';

interface ResultsBrowserProps {
  scope: Scope;
}

/**
 * The list under its controls. To leave the list room, the header gives way to
 * the keyboard, and with large text the controls scroll with the list. The
 * search field never does: inside the list it would lose the focus.
 */
export const ResultsBrowser: React.FC<ResultsBrowserProps> = ({ scope }) => {
  const { isShort, isNarrow } = useRoom();
  const isTyping = useKeyboardShown();
  const controlsScroll = isShort || isNarrow;

  const controls = (
    <View style={styles.controls}>
      {!isTyping && <ResultsHeader />}
      {!isTyping && <DownloadBanner testID="results-error-banner" />}
      <UnsavedBanner />
      {!(isTyping && controlsScroll) && <FilterBar scope={scope} />}
    </View>
  );

  return (
    <>
      <View style={styles.top}>
        {!controlsScroll && controls}
        <SearchField />
      </View>
      <TeamList scope={scope} header={controlsScroll ? controls : undefined} />
    </>
  );
};

const styles = StyleSheet.create({
  top: { padding: space.m, paddingBottom: space.s },
  controls: { gap: space.s, paddingBottom: space.s },
});
