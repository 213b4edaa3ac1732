import { formatLondonTime, getLondonInstant, parseTime, type OpeningHours } from '@bramble/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../lib/hooks/useRuntime';
import { joinLabels, translate } from '../../../lib/i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../lib/theme';

/** The picker takes an instant. This date has no clock change, so every time of day exists on it. */
const PICKER_DATE = '2026-01-15';

interface TimeButtonProps {
  label: string;
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

function TimeButton({ label, time, onChange }: TimeButtonProps): ReactNode {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(instant: Date): void {
    setIsPickerOpen(false);
    onChange(formatLondonTime(instant));
  }

  return (
    <View style={styles.cell}>
      <Touchable
        accessibilityLabel={joinLabels([label, time])}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeButton}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyBold">{time}</AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={getLondonInstant(PICKER_DATE, parseTime(time))}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface PeriodEditorProps {
  period: OpeningHours;
  onChange: (period: OpeningHours) => void;
  onRemove: () => void;
}

export function PeriodEditor({ period, onChange, onRemove }: PeriodEditorProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TimeButton
        label={translate('editor.bars.hours.open')}
        time={period.open}
        onChange={(open) => onChange({ ...period, open })}
      />
      <TimeButton
        label={translate('editor.bars.hours.close')}
        time={period.close}
        onChange={(close) => onChange({ ...period, close })}
      />
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel={translate('editor.bars.hours.remove', period)}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.md },
  cell: { flex: 1 },
  timeButton: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
