import { distanceUnitSchema, type DistanceUnit } from '@bramble/core';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDistanceUnit, useIsPending } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';

const UNIT_OPTIONS = distanceUnitSchema.options.map((unit) => ({
  value: unit,
  label: translate(`profile.distance.${unit}.symbol`),
  accessibilityLabel: translate(`profile.distance.${unit}.name`),
}));

interface DistanceUnitSettingProps {
  onChange: (unit: DistanceUnit) => void;
}

export function DistanceUnitSetting({ onChange }: DistanceUnitSettingProps): ReactNode {
  const unit = useDistanceUnit();
  const isPending = useIsPending('preference:distanceUnit');
  const title = translate('profile.distance.title');
  return (
    <Card>
      <ListRow
        icon={Ruler}
        title={title}
        isPending={isPending}
        trailing={
          <SegmentedControl
            role="radio"
            accessibilityLabel={title}
            options={UNIT_OPTIONS}
            selectedValue={unit}
            onChange={onChange}
            style={styles.control}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { width: 104, marginVertical: -spacing.xs },
});
