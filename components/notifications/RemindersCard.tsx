import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/fields/ChipField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import type { NotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { formatDuration } from '@/lib/format/times';
import { translate } from '@/locales/translate';
import { openExactAlarmSettings, requiresExactAlarmOptIn } from '@/services/device/systemSettings';

import { NextReminderRow } from './NextReminderRow';

const LEAD_MINUTES = [5, 10, 15] as const;

export function RemindersCard({ settings }: { settings: NotificationSettings }): ReactElement {
  const { prefs, permissionStatus, setToggle, setLeadMinutes } = settings;
  const isBlocked = permissionStatus === 'denied' || permissionStatus === 'unsupported';
  const isEnabled = prefs.classStart && !isBlocked;
  const isScheduled = isEnabled && permissionStatus === 'granted';
  return (
    <ListCard>
      <SwitchRow
        leading={<IconBox icon={BellRing} />}
        label={translate('notifications.reminders.label')}
        hint={translate('notifications.reminders.hint')}
        value={isEnabled}
        disabled={isBlocked}
        onChange={(value) => setToggle('classStart', value)}
      />
      {isEnabled && (
        <View style={styles.leadField}>
          <ChipField
            label={translate('notifications.reminders.leadLabel')}
            options={LEAD_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
            value={prefs.leadMinutes}
            onChange={setLeadMinutes}
          />
        </View>
      )}
      {isScheduled && <NextReminderRow leadMinutes={prefs.leadMinutes} />}
      {isScheduled && requiresExactAlarmOptIn() && (
        <ListRow
          leading={<IconBox icon={Timer} tone="warning" />}
          title={translate('notifications.exactAlarms.title')}
          subtitle={translate('notifications.exactAlarms.message')}
          onPress={openExactAlarmSettings}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ leadField: { paddingVertical: SPACING.gap } });
