import type { ReactNode } from 'react';

import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../lib/i18n';

const STAY_OPTIONS_MINUTES = [30, 45, 60, 90, 120] as const;

interface StayFieldProps {
  stayMinutes: number;
  onChange: (stayMinutes: number) => void;
}

export function StayField({ stayMinutes, onChange }: StayFieldProps): ReactNode {
  const label = translate('plan.form.stay');
  return (
    <FormField label={label}>
      <SegmentedControl
        role="radio"
        accessibilityLabel={label}
        segmentWidth="content"
        options={STAY_OPTIONS_MINUTES.map((minutes) => ({
          value: minutes,
          label: translate(`plan.form.stayOptions.${minutes}`),
          accessibilityLabel: translate('plan.form.stayLabel', { minutes }),
        }))}
        selectedValue={stayMinutes}
        onChange={onChange}
      />
    </FormField>
  );
}
