import { getWalkingMinutes, type Bar } from '@bramble/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Navigation from 'lucide-react-native/icons/navigation';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpeningHoursRow } from './OpeningHoursRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { RatingLine } from '../../components/bar/RatingLine';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PendingMark } from '../../components/PendingMark';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useBarSummary } from '../../lib/hooks/useBarSummary';
import { useDistanceKm, useSearchedOutcode } from '../../lib/hooks/useDistance';
import { usePerformIntent } from '../../lib/hooks/usePerformIntent';
import { useServices } from '../../lib/hooks/useRuntime';
import { joinDetails, translate } from '../../lib/i18n';
import { formatPriceLevel } from '../../lib/i18n/bars';
import { spacing } from '../../lib/theme';

const MAX_SHOWN_WALKING_MINUTES = 45;

interface BarOverviewProps {
  bar: Bar;
}

function useWalkingText(bar: Bar): string | undefined {
  const outcode = useSearchedOutcode()?.outcode;
  const distanceKm = useDistanceKm(bar);
  const minutes = distanceKm === null ? null : getWalkingMinutes(distanceKm);
  if (minutes === null || minutes > MAX_SHOWN_WALKING_MINUTES) {
    return undefined;
  }
  return outcode === undefined
    ? translate('bar.walk', { minutes })
    : translate('bar.walkFromPostcode', { minutes, outcode });
}

export function BarOverview({ bar }: BarOverviewProps): ReactNode {
  const { system } = useServices();
  const performIntent = usePerformIntent();
  const { neighbourhoodName, distanceText, isPending } = useBarSummary(bar);
  const walkingText = useWalkingText(bar);
  const directions = useAsyncAction(() => system.openDirections(bar));
  const { signatureDrink } = bar;

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {bar.name}
        </AppText>
        <RatingLine
          isFocusable
          totals={bar}
          details={[neighbourhoodName, formatPriceLevel(bar.priceLevel), distanceText]}
          variant="body"
        />
        {isPending && (
          <View style={styles.badges}>
            <PendingMark />
          </View>
        )}
      </View>
      <ButtonRow>
        <Button label={translate('bar.directions')} icon={Navigation} onPress={directions.run} />
        <Button
          label={translate('bar.writeReview')}
          icon={PencilLine}
          variant="secondary"
          onPress={() => performIntent({ type: 'writeReview', barId: bar.id })}
        />
      </ButtonRow>
      {bar.description !== '' && <AppText color="textSecondary">{bar.description}</AppText>}
      {bar.tags.length > 0 && (
        <View style={styles.badges}>
          {bar.tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
      <ListGroup>
        {signatureDrink && (
          <ListRow
            icon={Martini}
            title={translate('bar.signatureDrink', { name: signatureDrink.name })}
            subtitle={signatureDrink.tastingNote}
          />
        )}
        <OpeningHoursRow hours={bar.hours} />
        <ListRow
          icon={MapPin}
          title={bar.addressText}
          subtitle={joinDetails([bar.postcode, walkingText])}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
