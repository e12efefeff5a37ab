import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Heading } from '../components/common/Heading';
import { Page } from '../components/common/Page';
import { UnsavedBanner } from '../components/common/UnsavedBanner';
import { AboutPanel } from '../components/settings/AboutPanel';
import { DataPanel } from '../components/settings/DataPanel';
import { DisplayPanel } from '../components/settings/DisplayPanel';
import { useStrings } from '../hooks/useStrings';
import { space } from '../styles/metrics';

export const SettingsScreen: React.FC = () => {
  const strings = useStrings();

  return (
    <Page testID="settings-screen">
      <ScrollView contentContainerStyle={styles.content}>
        <Heading kind="title">{strings.settings}</Heading>
        <UnsavedBanner />
        <DisplayPanel />
        <DataPanel />
        <AboutPanel />
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.m, padding: space.m },
});
