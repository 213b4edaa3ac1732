import { StatusBar } from 'expo-status-bar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IntroSlides } from './IntroSlides';
import { PermissionStep } from './PermissionStep';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { requestNotificationPermission } from '../../lib/notifications/permission';
import { requestLocationPermission } from '../../lib/sync/location';
import { spacing } from '../../lib/theme';

export function OnboardingScreen(): ReactNode {
  const runtime = useRuntime();
  const [step, setStep] = useState<'slides' | 'location' | 'notifications'>('slides');

  return (
    <Gradient variant="screen" style={styles.screen}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.content}>
        <View style={styles.logo}>
          <Icon icon={Martini} size="xl" color="onPrimary" />
          <AppText variant="heading" color="onPrimary">
            {translate('common.appName')}
          </AppText>
        </View>
        {step === 'slides' && <IntroSlides onComplete={() => setStep('location')} />}
        {step === 'location' && (
          <PermissionStep
            topic="nearby"
            icon={MapPin}
            requestPermission={() => requestLocationPermission(runtime)}
            onComplete={() => setStep('notifications')}
          />
        )}
        {step === 'notifications' && (
          <PermissionStep
            topic="alerts"
            icon={BellRing}
            requestPermission={() => requestNotificationPermission(runtime)}
            onComplete={() => runtime.stores.settings.setState({ hasCompletedOnboarding: true })}
          />
        )}
      </SafeAreaView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, paddingBottom: spacing.sm },
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
});
