import { WEEKDAYS_FROM_MONDAY } from '@bramble/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { BarFormValues } from './barForm';
import { DayHoursEditor } from './DayHoursEditor';
import { FormField } from '../../../components/FormField';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { translate } from '../../../lib/i18n';
import { formatDayHours } from '../../../lib/i18n/bars';
import { formatWeekday } from '../../../lib/i18n/dates';
import { USER_EDIT } from '../form/inputOptions';

/** One row for each weekday, which expands to the editor of that day's periods. */
export function HoursField(): ReactNode {
  const { control, setValue } = useFormContext<BarFormValues>();
  const { field, fieldState } = useController({ control, name: 'hours' });
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);

  function toggleWeekday(weekday: number): void {
    Keyboard.dismiss();
    setExpandedWeekday(weekday === expandedWeekday ? null : weekday);
  }

  return (
    <FormField
      isOptional
      label={translate('bar.openingHours')}
      hint={translate('editor.bars.hours.hint')}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isExpanded = weekday === expandedWeekday;
          return (
            <View key={weekday}>
              <ListRow
                title={formatWeekday(weekday, 'long')}
                value={
                  field.value.length === 0
                    ? translate('editor.bars.hours.unset')
                    : formatDayHours(field.value, weekday).join('\n')
                }
                isExpanded={isExpanded}
                trailing={
                  <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
                }
                onPress={() => toggleWeekday(weekday)}
              />
              {isExpanded && (
                <DayHoursEditor
                  weekday={weekday}
                  hours={field.value}
                  onChange={(hours) => setValue('hours', hours, USER_EDIT)}
                />
              )}
            </View>
          );
        })}
      </ListGroup>
    </FormField>
  );
}
