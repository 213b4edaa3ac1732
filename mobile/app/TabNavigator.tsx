import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarScreen } from './calendar/CalendarScreen';
import { GuideScreen } from './guide/GuideScreen';
import { MapScreen } from './map/MapScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { translate, type TranslationKey } from '../lib/i18n';
import type { TabParams } from '../lib/navigation/routes';
import { fonts, useTheme } from '../lib/theme';

const TAB_BAR_HEIGHT = 56;
const TAB_ICON_SIZE = 24;

const Tabs = createBottomTabNavigator<TabParams>();

function buildTabOptions(titleKey: TranslationKey, Glyph: LucideIcon): BottomTabNavigationOptions {
  const title = translate(titleKey);
  return {
    title,
    tabBarIcon: ({ color, focused }) => (
      <Glyph color={color} size={TAB_ICON_SIZE} strokeWidth={focused ? 2.4 : 1.8} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.bodyBold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={buildTabOptions('common.tabs.map', MapIcon)}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={buildTabOptions('common.tabs.calendar', CalendarDays)}
      />
      <Tabs.Screen
        name="Guide"
        component={GuideScreen}
        options={buildTabOptions('common.tabs.guide', Bookmark)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('common.tabs.profile', CircleUserRound)}
      />
    </Tabs.Navigator>
  );
}
