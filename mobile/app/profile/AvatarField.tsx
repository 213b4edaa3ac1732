import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { TextButton } from '../../components/TextButton';
import { pickAvatar } from '../../lib/device/avatarPicker';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

const AVATAR_SIZE_PT = 96;

interface AvatarFieldProps {
  displayName: string;
  avatarUrl: string | null;
  onChange: (avatarUrl: string | null) => void;
}

export function AvatarField({ displayName, avatarUrl, onChange }: AvatarFieldProps): ReactNode {
  const photoSelection = useAsyncAction(async () => {
    const pickedUrl = await pickAvatar();
    if (pickedUrl !== null) {
      onChange(pickedUrl);
    }
  });
  const hasPhoto = avatarUrl !== null;
  return (
    <View style={styles.field}>
      <Avatar displayName={displayName} avatarUrl={avatarUrl} size={AVATAR_SIZE_PT} />
      <View style={styles.actions}>
        <TextButton
          label={translate(hasPhoto ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto')}
          onPress={photoSelection.run}
        />
        {hasPhoto && (
          <TextButton
            label={translate('profile.edit.removePhoto')}
            color="error"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
