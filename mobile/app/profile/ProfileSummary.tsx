import type { Profile } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROFILE_FORM_FIELDS } from './profileForm';
import { useHasPendingPreference } from './useHasPendingPreference';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { PendingMark } from '../../components/PendingMark';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

export const SUMMARY_AVATAR_SIZE_PT = 60;

interface ProfileSummaryProps {
  profile: Profile;
}

export function ProfileSummary({ profile }: ProfileSummaryProps): ReactNode {
  const { displayName, avatarUrl, email, homeNeighbourhoodId } = profile;
  const navigation = useNavigation();
  const home = useNeighbourhood(homeNeighbourhoodId);
  const isPending = useHasPendingPreference(PROFILE_FORM_FIELDS);
  return (
    <View style={styles.summary}>
      <Avatar displayName={displayName} avatarUrl={avatarUrl} size={SUMMARY_AVATAR_SIZE_PT} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {home ? translate('profile.home', { name: home.name }) : email}
        </AppText>
        {isPending && (
          <View style={styles.pendingMark}>
            <PendingMark />
          </View>
        )}
      </View>
      <Chip
        label={translate('profile.edit.action')}
        accessibilityLabel={translate('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  pendingMark: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
