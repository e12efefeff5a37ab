import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React, { useCallback } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useRoom } from '../../hooks/useRoom';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { selectQuery } from '../../store/selectors';
import { search } from '../../store/thunks/browse';
import { font } from '../../styles/fonts';
import {
  CARD_PADDING,
  radius,
  space,
  TOUCH_TARGET,
} from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { IconButton } from '../common/IconButton';

export const SearchField: React.FC = () => {
  const { filters } = useStrings();
  const theme = useTheme();
  const styles = useStyles(stylesFor);
  const { isNarrow } = useRoom();
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery);

  const clear = useCallback(() => dispatch(search('')), [dispatch]);
  useBackButton(query !== '', clear);

  return (
    <View style={styles.field}>
      <Search size={18} color={theme.quiet} />
      <TextInput
        role="searchbox"
        aria-label={filters.search}
        placeholder={isNarrow ? filters.search : filters.searchHint}
        placeholderTextColor={theme.quiet}
        value={query}
        onChangeText={text => dispatch(search(text))}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        style={styles.input}
        testID="results-search-input"
      />
      {query !== '' && (
        <IconButton
          label={filters.clearSearch}
          onPress={clear}
          testID="results-clear-button"
        >
          <X size={18} color={theme.quiet} />
        </IconButton>
      )}
    </View>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: CARD_PADDING,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      paddingVertical: space.xs,
      paddingHorizontal: space.s,
      fontSize: font.body.fontSize,
      color: theme.text,
    },
  });
