import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { translate } from '../i18n';
import type { DateTimePickerProps } from '../services';

interface PickerSheetProps extends Pick<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  /** Null disables the Done button. */
  selectedValue: Date | null;
  children: ReactNode;
}

/** The frame of a date or time control that has no dialog of its own. */
export function PickerSheet({
  title,
  selectedValue,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  const doneButton = (
    <Button
      label={translate('common.done')}
      isDisabled={!selectedValue}
      onPress={() => selectedValue && onConfirm(selectedValue)}
    />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={doneButton}>
      {children}
    </Sheet>
  );
}
