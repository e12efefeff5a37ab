import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { useStyles } from '../../hooks/useTheme';
import { dateText } from '../../i18n/dateText';
import {
  selectIsDownloading,
  selectLastDownloadAt,
} from '../../store/selectors';
import { font } from '../../styles/fonts';
import { space, spread } from '../../styles/metrics';
import type { Theme } from '../../styles/themes';
import { Caption } from '../common/Caption';
import { DeleteDataButton } from '../common/DeleteDataButton';
import { DownloadBanner } from '../common/DownloadBanner';
import { DownloadButton } from '../common/DownloadButton';
import { Panel } from '../common/Panel';

export const DataPanel: React.FC = () => {
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const downloadedAt = useAppSelector(selectLastDownloadAt);
  const isDownloading = useAppSelector(selectIsDownloading);
  const { data } = strings;

  return (
    <Panel title={data.title}>
      <View accessible style={styles.line}>
        <Text style={styles.label}>{strings.download.last}</Text>
        <Text style={styles.value} testID="settings-downloaded-text">
          {downloadedAt ? dateText(strings, downloadedAt, 'full') : data.never}
        </Text>
      </View>
      <DownloadBanner testID="settings-error-banner" />
      <DownloadButton
        label={data.downloadNow}
        testID="settings-download-button"
      />
      {(downloadedAt !== undefined || isDownloading) && (
        <View>
          <DeleteDataButton testID="settings-delete-button" />
          <Caption isCentred>{data.pinsKept}</Caption>
        </View>
      )}
    </Panel>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    line: { ...spread, marginBottom: space.xs },
    label: { ...font.body, flexShrink: 1, color: theme.text },
    value: { ...font.body, color: theme.quiet },
  });
