import React from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { DownloadAnnouncer } from './src/components/common/DownloadAnnouncer';
import { ThemeProvider } from './src/components/common/ThemeProvider';
import { useRestore } from './src/hooks/useRestore';
import { Tabs } from './src/navigation/Tabs';
import { CrashScreen } from './src/screens/CrashScreen';
import type { AppStore } from './src/store/createStore';

/** Draws nothing until the stored results, theme and language are in. */
const Screens: React.FC = () =>
  useRestore() && (
    <ThemeProvider>
      <CrashBoundary Fallback={CrashScreen}>
        <Tabs />
        <DownloadAnnouncer />
      </CrashBoundary>
    </ThemeProvider>
  );

interface AppProps {
  store: AppStore;
}

export const App: React.FC<AppProps> = ({ store }) => (
  <Provider store={store}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Screens />
    </SafeAreaProvider>
  </Provider>
);
