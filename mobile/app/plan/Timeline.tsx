import type { PlanStop } from '@bramble/core';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import TramFront from 'lucide-react-native/icons/tram-front';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { LegRow } from './LegRow';
import { StopCard } from './StopCard';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles, radii, spacing } from '../../lib/theme';

const MARKER_SIZE = 28;

interface TimelineRowProps {
  marker: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** Centres marker beside children, on a line that joins the rows above and below. */
function TimelineRow({ marker, isFirst, isLast, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.markerColumn}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        {marker}
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Matches the numbered pin on the map. */
function StopMarker({ stopNumber }: { stopNumber: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stopMarker}>
      <AppText variant="captionBold" color="onPrimary" allowFontScaling={false}>
        {stopNumber}
      </AppText>
    </View>
  );
}

function getLegIcon({ isTransportSuggested }: PlanStop, index: number): LucideIcon {
  if (index === 0) {
    return MapPin;
  }
  return isTransportSuggested ? TramFront : Footprints;
}

interface TimelineProps {
  stops: PlanStop[];
}

export function Timeline({ stops }: TimelineProps): ReactNode {
  return (
    <View>
      {stops.map((stop, index) => (
        <Fragment key={stop.bar.id}>
          <TimelineRow
            marker={<Icon icon={getLegIcon(stop, index)} size="sm" color="textSecondary" />}
            isFirst={index === 0}
          >
            <LegRow destination={stop} isFirst={index === 0} />
          </TimelineRow>
          <TimelineRow
            marker={<StopMarker stopNumber={index + 1} />}
            isLast={index === stops.length - 1}
          >
            <StopCard stop={stop} stopNumber={index + 1} />
          </TimelineRow>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  markerColumn: { width: MARKER_SIZE, alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, width: 2, backgroundColor: colors.accent, opacity: 0.3 },
  hiddenLine: { opacity: 0 },
  content: { flex: 1 },
  stopMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
