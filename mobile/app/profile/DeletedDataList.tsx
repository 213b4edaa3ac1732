import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';

/** Everything that the deleteAccount function removes. */
export function DeletedDataList(): ReactNode {
  const { savedBars, followedEvents, ownReviews } = useAppStore('member', ({ data }) => data);
  return (
    <ListGroup>
      <ListRow
        icon={UserRound}
        title={translate('profile.deletion.profile.title')}
        subtitle={translate('profile.deletion.profile.detail')}
      />
      <ListRow
        icon={Bookmark}
        title={translate('profile.deletion.savedBars.title', { count: savedBars.length })}
        subtitle={translate('profile.deletion.savedBars.detail')}
      />
      <ListRow
        icon={CalendarDays}
        title={translate('profile.deletion.followedEvents.title', { count: followedEvents.length })}
        subtitle={translate('profile.deletion.followedEvents.detail')}
      />
      <ListRow
        icon={Star}
        title={translate('profile.deletion.reviews.title', { count: ownReviews.length })}
        subtitle={translate('profile.deletion.reviews.detail')}
      />
      <ListRow
        icon={UserRoundX}
        title={translate('profile.deletion.moderation.title')}
        subtitle={translate('profile.deletion.moderation.detail')}
      />
    </ListGroup>
  );
}
