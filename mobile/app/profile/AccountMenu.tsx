import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SignOutRow } from './SignOutRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useIsEditor, useProfile, useUserId } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

export function AccountMenu(): ReactNode {
  const navigation = useNavigation();
  const isMember = useUserId() !== null;
  const hasProfile = useProfile() !== null;
  const isEditor = useIsEditor();
  return (
    <>
      <ListGroup>
        {isEditor && (
          <ListRow
            icon={SquarePen}
            title={translate('profile.editorConsole')}
            onPress={() => navigation.navigate('EditorConsole')}
          />
        )}
        {hasProfile && (
          <ListRow
            icon={UserRoundX}
            title={translate('profile.blocked.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        )}
        <ListRow
          icon={Info}
          title={translate('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        {isMember && <SignOutRow />}
      </ListGroup>
      {hasProfile && (
        <TextButton
          label={translate('profile.deletion.title')}
          color="error"
          onPress={() => navigation.navigate('DeleteAccount')}
          style={styles.deleteAccount}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteAccount: { alignSelf: 'center', marginTop: -spacing.sm },
});
