import Constants from 'expo-constants';
import Mail from 'lucide-react-native/icons/mail';
import Martini from 'lucide-react-native/icons/martini';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Section } from './Section';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { brandColors, radii, spacing } from '../../lib/theme';

const LOGO_SIZE_PT = 56;

function AppSummary(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Gradient variant="screen" style={styles.summary}>
      <Martini aria-hidden size={LOGO_SIZE_PT} color={brandColors.white} strokeWidth={1.5} />
      <AppText variant="title" color="onPrimary">
        {translate('common.appName')}
      </AppText>
      <AppText color="onPrimary" align="center">
        {translate('profile.about.tagline')}
      </AppText>
      {version !== undefined && (
        <AppText variant="captionBold" color="onPrimary">
          {translate('profile.about.version', { version })}
        </AppText>
      )}
    </Gradient>
  );
}

export function AboutScreen(): ReactNode {
  const { contactEmail } = useServices();
  const mailLaunch = useAsyncAction(() => Linking.openURL(`mailto:${contactEmail}`));
  return (
    <Screen header={<StackHeader title={translate('profile.about.title')} />} layout="scroll">
      <AppSummary />
      <Card>
        <ListRow
          icon={Mail}
          title={translate('profile.about.contact')}
          subtitle={contactEmail}
          onPress={mailLaunch.run}
        />
      </Card>
      <Section title={translate('profile.about.credits')}>
        <ListGroup>
          <ListRow
            title={translate('profile.about.maps.title')}
            subtitle={translate('profile.about.maps.credit')}
          />
          <ListRow
            title={translate('profile.about.postcodes.title')}
            subtitle={translate('profile.about.postcodes.credit')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
  },
});
