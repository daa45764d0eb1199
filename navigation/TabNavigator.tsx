import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { AlertsScreen } from '../components/alerts/AlertsScreen';
import { Icon, type IconName } from '../components/common/Icon';
import { OverviewScreen } from '../components/overview/OverviewScreen';
import { ReleasesScreen } from '../components/releases/ReleasesScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { ToolsScreen } from '../components/tools/ToolsScreen';
import { useCurrentArtist } from '../contexts/WorkspaceContext';
import { useOfflineData } from '../hooks/useOfflineData';
import { usePushDelivery } from '../hooks/usePushDelivery';
import { usePushNavigation } from '../hooks/usePushNavigation';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const artist = useCurrentArtist();
  useOfflineData(artist.id);
  usePushDelivery();
  usePushNavigation();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          color: colors.onAccent,
          fontSize: 12,
          fontWeight: '700',
        },
      }}
    >
      <Tab.Screen
        name="Overview"
        component={OverviewScreen}
        options={getTabOptions('Overview', 'pulse')}
      />
      <Tab.Screen
        name="Releases"
        component={ReleasesScreen}
        options={getTabOptions('Releases', 'album')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={getTabOptions(
          'Alerts',
          'bell-outline',
          artist.unreadAlertCount,
        )}
      />
      <Tab.Screen
        name="Tools"
        component={ToolsScreen}
        options={getTabOptions('Tools', 'toolbox-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions('Settings', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

function getTabOptions(
  label: string,
  icon: IconName,
  unreadCount = 0,
): BottomTabNavigationOptions {
  const badge =
    unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'link' : 'textSecondary'} size={24} />
    ),
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${label}, ${unreadCount} unread` : label,
    tabBarBadge: unreadCount > 0 ? badge : undefined,
  };
}
