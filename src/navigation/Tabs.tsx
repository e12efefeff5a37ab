import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import Settings2 from 'lucide-react-native/icons/settings-2';
import React from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoom } from '../hooks/useRoom';
import { useStrings } from '../hooks/useStrings';
import { useStyles, useTheme } from '../hooks/useTheme';
import { ResultsScreen } from '../screens/ResultsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { font } from '../styles/fonts';
import type { Theme } from '../styles/themes';

const Tab = createBottomTabNavigator<{
  Results: undefined;
  Settings: undefined;
}>();

const ICON_BAND_HEIGHT = 40;

const resultsIcon = ({ color }: { color: string }) => (
  <Mountain color={color} />
);
const settingsIcon = ({ color }: { color: string }) => (
  <Settings2 color={color} />
);

export const Tabs: React.FC = () => {
  const strings = useStrings();
  const theme = useTheme();
  const navigationTheme = useStyles(navigationThemeFor);
  const { fontScale } = useRoom();
  const { bottom } = useSafeAreaInsets();
  // The bar's own height is fixed, and would cut off large labels.
  const height =
    ICON_BAND_HEIGHT + font.caption.lineHeight * fontScale + bottom;

  return (
    <NavigationContainer theme={navigationTheme}>
      <Tab.Navigator
        backBehavior="firstRoute"
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: theme.quiet,
          tabBarLabelStyle: font.caption,
          tabBarAllowFontScaling: true,
          tabBarStyle: { height },
        }}
      >
        <Tab.Screen
          name="Results"
          component={ResultsScreen}
          options={{
            title: strings.results,
            tabBarAccessibilityLabel: strings.results,
            tabBarIcon: resultsIcon,
            tabBarButtonTestID: 'tab-results',
          }}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={{
            title: strings.settings,
            tabBarAccessibilityLabel: strings.settings,
            tabBarIcon: settingsIcon,
            tabBarButtonTestID: 'tab-settings',
          }}
        />
      </Tab.Navigator>
    </NavigationContainer>
  );
};

const navigationThemeFor = (theme: Theme) => ({
  ...DefaultTheme,
  dark: theme.isDark,
  colors: {
    primary: theme.accent,
    background: theme.page,
    card: theme.page,
    text: theme.text,
    border: theme.border,
    notification: theme.danger,
  },
});
