import RotateCw from 'lucide-react-native/icons/rotate-cw';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { dateText } from '../../i18n/dateText';
import {
  selectIsDownloading,
  selectLastDownloadAt,
  selectOldFeedTime,
} from '../../store/selectors';
import { download } from '../../store/thunks/download';
import { Caption } from '../common/Caption';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';

export const ResultsHeader: React.FC = () => {
  const strings = useStrings();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const isDownloading = useAppSelector(selectIsDownloading);
  const downloadedAt = useAppSelector(selectLastDownloadAt);
  const publishedAt = useAppSelector(selectOldFeedTime);
  const { last, published, running, pullHint, refresh } = strings.download;

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Heading kind="title">{strings.results}</Heading>
        {downloadedAt !== undefined && (
          <Caption testID="results-downloaded-text">
            {last}: {dateText(strings, downloadedAt, 'full')}
          </Caption>
        )}
        {publishedAt !== undefined && (
          <Caption>{published(dateText(strings, publishedAt, 'full'))}</Caption>
        )}
        <Caption>{isDownloading ? running : pullHint}</Caption>
      </View>
      <IconButton
        label={refresh}
        aria-busy={isDownloading}
        onPress={() => dispatch(download('button'))}
        testID="results-refresh-button"
      >
        {isDownloading ? (
          <ActivityIndicator color={theme.accent} />
        ) : (
          <RotateCw size={24} color={theme.accent} />
        )}
      </IconButton>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
