import { WEEKDAYS_FROM_MONDAY } from '@bramble/core';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipRow';
import { Sheet } from '../../../components/Sheet';
import { translate } from '../../../lib/i18n';
import { formatWeekday } from '../../../lib/i18n/dates';
import { toggleItem } from '../../../lib/toggleItem';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  onConfirm: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({
  sourceWeekday,
  onConfirm,
  onClose,
}: CopyHoursSheetProps): ReactNode {
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== sourceWeekday);
  const isEveryDaySelected = targetWeekdays.length === otherWeekdays.length;
  return (
    <Sheet
      title={translate('editor.bars.hours.copyTitle', {
        weekday: formatWeekday(sourceWeekday, 'long'),
      })}
      onClose={onClose}
      footer={
        <Button
          label={translate('editor.bars.hours.confirmCopy')}
          isDisabled={targetWeekdays.length === 0}
          onPress={() => onConfirm(targetWeekdays)}
        />
      }
    >
      <ChipGroup>
        <Chip
          label={translate('editor.bars.hours.everyDay')}
          isSelected={isEveryDaySelected}
          onPress={() => setTargetWeekdays(isEveryDaySelected ? [] : otherWeekdays)}
        />
        {otherWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'long')}
            isSelected={targetWeekdays.includes(weekday)}
            onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
