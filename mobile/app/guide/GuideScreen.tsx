import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MyEvents } from './MyEvents';
import { SavedBars } from './SavedBars';
import { SavedBarsSkeleton } from './SavedBarsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { EventListSkeleton } from '../../components/event/EventListSkeleton';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useMemberStatus, useProfile, useUserId } from '../../lib/hooks/useMember';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

type Segment = 'savedBars' | 'myEvents';

const SEGMENTS: Segment[] = ['savedBars', 'myEvents'];

interface SegmentProps {
  segment: Segment;
}

function GuestState({ segment }: SegmentProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      photoSet={segment === 'savedBars' ? 'guide' : 'events'}
      icon={segment === 'savedBars' ? Bookmark : CalendarDays}
      title={translate(`guide.guest.${segment}.title`)}
      message={translate(`guide.guest.${segment}.message`)}
      action={{ label: translate('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

/** The state of a member whose data has not reached this phone yet. */
function UncachedState({ segment }: SegmentProps): ReactNode {
  const status = useMemberStatus();
  const { isRefreshing, refresh } = useRefresh();
  if ((status === 'offline' || status === 'error') && !isRefreshing) {
    return <LoadFailure cause={status} onRetry={refresh} />;
  }
  return segment === 'savedBars' ? <SavedBarsSkeleton /> : <EventListSkeleton />;
}

function SegmentContent({ segment }: SegmentProps): ReactNode {
  const isGuest = useUserId() === null;
  const hasProfile = useProfile() !== null;
  if (isGuest) {
    return <GuestState segment={segment} />;
  }
  if (!hasProfile) {
    return <UncachedState segment={segment} />;
  }
  return segment === 'savedBars' ? <SavedBars /> : <MyEvents />;
}

export function GuideScreen(): ReactNode {
  const [segment, setSegment] = useState<Segment>('savedBars');
  return (
    <Screen header={<TabHeader title={translate('common.tabs.guide')} />} layout="fill">
      <SegmentedControl
        role="tab"
        accessibilityLabel={translate('guide.sections')}
        options={SEGMENTS.map((value) => ({ value, label: translate(`guide.${value}`) }))}
        selectedValue={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      <SegmentContent segment={segment} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.lg },
});
