import { reminderLeadSchema, type Preferences } from '@bramble/core';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Martini from 'lucide-react-native/icons/martini';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { Section } from './Section';
import { useHasPendingPreference } from './useHasPendingPreference';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUpdatePreference } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { useTheme } from '../../lib/theme';

const LEAD_OPTIONS = reminderLeadSchema.options.map((lead) => ({
  value: lead,
  label: translate(`profile.reminderLead.${lead}.label`),
  accessibilityLabel: translate(`profile.reminderLead.${lead}.description`),
}));

interface NotificationSettingsProps {
  preferences: Preferences;
}

interface SwitchRowProps extends NotificationSettingsProps {
  field: 'notifyNewBars' | 'notifyNewEvents' | 'notifyReminders';
  icon: LucideIcon;
}

function SwitchRow({ preferences, field, icon }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const updatePreference = useUpdatePreference();
  const isPending = useHasPendingPreference(
    field === 'notifyReminders' ? [field, 'reminderLead'] : [field],
  );
  const title = translate(`profile.notifications.${field}`);
  return (
    <ListRow
      icon={icon}
      title={title}
      isPending={isPending}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={preferences[field]}
          onValueChange={(isEnabled) => updatePreference(field, isEnabled)}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={colors.onPrimary}
          ios_backgroundColor={colors.border}
          style={styles.switch}
        />
      }
    />
  );
}

export function NotificationSettings({ preferences }: NotificationSettingsProps): ReactNode {
  const updatePreference = useUpdatePreference();
  return (
    <Section title={translate('profile.notifications.title')}>
      <NotificationPermissionBanner />
      <ListGroup>
        <SwitchRow preferences={preferences} field="notifyNewBars" icon={Martini} />
        <SwitchRow preferences={preferences} field="notifyNewEvents" icon={CalendarPlus} />
        <View>
          <SwitchRow preferences={preferences} field="notifyReminders" icon={BellRing} />
          <SegmentedControl
            role="radio"
            accessibilityLabel={translate('profile.reminderLead.title')}
            options={LEAD_OPTIONS}
            selectedValue={preferences.reminderLead}
            onChange={(lead) => updatePreference('reminderLead', lead)}
            style={styles.reminderLead}
          />
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch sets alignSelf to "flex-start".
  switch: { alignSelf: 'center' },
  reminderLead: { marginHorizontal: 14, marginBottom: 14 },
});
