import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { ResetPasswordScreen } from './auth/ResetPasswordScreen';
import { SignInScreen } from './auth/SignInScreen';
import { BarDetailScreen } from './bar/BarDetailScreen';
import { BarFormScreen } from './editor/BarFormScreen';
import { EditorConsoleScreen } from './editor/EditorConsoleScreen';
import { EventFormScreen } from './editor/EventFormScreen';
import { NeighbourhoodFormScreen } from './editor/NeighbourhoodFormScreen';
import { EventDetailScreen } from './event/EventDetailScreen';
import { NeighbourhoodsScreen } from './map/NeighbourhoodsScreen';
import { NightPlanScreen } from './plan/NightPlanScreen';
import { PlanFormScreen } from './plan/PlanFormScreen';
import { AboutScreen } from './profile/AboutScreen';
import { BlockedMembersScreen } from './profile/BlockedMembersScreen';
import { DeleteAccountScreen } from './profile/DeleteAccountScreen';
import { EditProfileScreen } from './profile/EditProfileScreen';
import { ReviewEditorScreen } from './review/ReviewEditorScreen';
import { TabNavigator } from './TabNavigator';
import { useIsEditor, useUserId } from '../lib/hooks/useMember';
import { linking } from '../lib/navigation/linking';
import { NotificationTapHandler } from '../lib/navigation/NotificationTapHandler';
import type { StackParams } from '../lib/navigation/routes';
import { useNavigationTheme } from '../lib/navigation/useNavigationTheme';

const Stack = createNativeStackNavigator<StackParams>();

// Not `presentation: 'modal'`, because on iOS a native modal would cover the toast host.
const SLIDE_UP: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const isMember = useUserId() !== null;
  const isEditor = useIsEditor();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Neighbourhoods" component={NeighbourhoodsScreen} options={SLIDE_UP} />
        <Stack.Screen name="BarDetail" component={BarDetailScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {isMember && (
          <Stack.Group>
            <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} options={SLIDE_UP} />
            <Stack.Screen name="PlanForm" component={PlanFormScreen} />
            <Stack.Screen name="NightPlan" component={NightPlanScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        )}
        {isEditor && (
          <Stack.Group>
            <Stack.Screen name="EditorConsole" component={EditorConsoleScreen} />
            <Stack.Screen name="BarForm" component={BarFormScreen} />
            <Stack.Screen name="EventForm" component={EventFormScreen} />
            <Stack.Screen name="NeighbourhoodForm" component={NeighbourhoodFormScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isReady && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
