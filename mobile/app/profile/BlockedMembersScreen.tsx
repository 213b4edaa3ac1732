import { compareStrings, type BlockedUser } from '@bramble/core';
import { FlashList } from '@shopify/flash-list';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { useEnqueueAction } from '../../lib/hooks/useMember';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { sizes, spacing } from '../../lib/theme';
import { showToast } from '../../lib/toast';

function BlockedMemberRow({ blockedUserId, displayName }: BlockedUser): ReactNode {
  const enqueueAction = useEnqueueAction();

  function unblockMember(): void {
    enqueueAction({ type: 'unblockUser', blockedUserId });
    showToast('success', translate('profile.blocked.unblocked', { name: displayName }));
  }

  return (
    <ListRow
      leading={<Avatar displayName={displayName} avatarUrl={null} size={sizes.iconTile} />}
      title={displayName}
      trailing={
        <TextButton
          label={translate('profile.blocked.unblock')}
          accessibilityLabel={translate('profile.blocked.unblockMember', { name: displayName })}
          onPress={unblockMember}
        />
      }
    />
  );
}

interface BlockedMemberListProps {
  blockedUsers: BlockedUser[];
}

function BlockedMemberList({ blockedUsers }: BlockedMemberListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = useRefresh();
  const sortedUsers = useMemo(
    () => [...blockedUsers].sort((a, b) => compareStrings(a.displayName, b.displayName)),
    [blockedUsers],
  );
  return (
    <FlashList
      data={sortedUsers}
      keyExtractor={({ blockedUserId }) => blockedUserId}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={sortedUsers.length}>
          <BlockedMemberRow {...item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <AppText color="textSecondary" style={styles.introduction}>
          {translate('profile.blocked.introduction')}
        </AppText>
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.xl }]}
    />
  );
}

export function BlockedMembersScreen({
  navigation,
}: StackScreenProps<'BlockedMembers'>): ReactNode {
  const blockedUsers = useAppStore('member', ({ data }) => data.blockedUsers);
  return (
    <Screen header={<StackHeader title={translate('profile.blocked.title')} />} layout="fill">
      {blockedUsers.length === 0 ? (
        <EmptyState
          icon={UserRoundX}
          title={translate('profile.blocked.empty.title')}
          message={translate('profile.blocked.empty.message')}
          action={{
            label: translate('profile.blocked.empty.action'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <BlockedMemberList blockedUsers={blockedUsers} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
