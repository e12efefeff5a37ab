import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { version } from '../../../app.json';
import { useStrings } from '../../hooks/useStrings';
import { useStyles } from '../../hooks/useTheme';
import { font } from '../../styles/fonts';
import type { Theme } from '../../styles/themes';
import { Caption } from '../common/Caption';
import { Panel } from '../common/Panel';

export const AboutPanel: React.FC = () => {
  const { about } = useStrings();
  const styles = useStyles(stylesFor);

  return (
    <Panel title={about.title}>
      <Text style={styles.privacy}>{about.privacy}</Text>
      <Caption>{about.version(version)}</Caption>
      <Caption>{about.font}</Caption>
    </Panel>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    privacy: { ...font.detail, color: theme.quiet },
  });
