import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DistanceUnitSetting } from './DistanceUnitSetting';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { PhotoFan } from '../../components/PhotoFan';
import { useRuntime } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { radii, spacing } from '../../lib/theme';

const ARTWORK_HEIGHT_RATIO = 0.19;

function SignInPrompt(): ReactNode {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  return (
    <Gradient variant="screen" style={styles.prompt}>
      <PhotoFan photoSet="bars" height={height * ARTWORK_HEIGHT_RATIO} borderColor="onPrimary" />
      <AppText
        role="heading"
        variant="heading"
        color="onPrimary"
        align="center"
        style={styles.title}
      >
        {translate('profile.guest.title')}
      </AppText>
      <AppText color="onPrimary" align="center">
        {translate('profile.guest.message')}
      </AppText>
      <Button
        label={translate('common.signIn')}
        variant="inverse"
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </Gradient>
  );
}

export function GuestSettings(): ReactNode {
  const { stores } = useRuntime();
  return (
    <>
      <SignInPrompt />
      <DistanceUnitSetting
        onChange={(guestDistanceUnit) => stores.settings.setState({ guestDistanceUnit })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.sheet },
  title: { marginTop: spacing.lg },
  button: { alignSelf: 'stretch', marginTop: spacing.lg },
});
