import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { SwitchRow } from '@/components/switch-row';
import { useIsOnline } from '@/lib/connectivity';

import { PermissionHint } from './permission-hint';
import { formatReminderTime } from './reminder-time';
import { useReminder } from './use-reminder';

export function ReminderSection(): ReactElement {
  const { isEnabled, isDenied, reminderTime, setEnabled } = useReminder();
  const isOnline = useIsOnline();
  return (
    <>
      <SectionLabel>A gentle nudge</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon="bell"
          label="Daily reminder"
          value={isEnabled}
          disabled={!isOnline}
          onValueChange={setEnabled}
        />
        {isEnabled && (
          <ListRow
            icon="clock"
            label="Time"
            value={formatReminderTime(reminderTime)}
            disabled={!isOnline}
            onPress={() => router.navigate('/settings/reminder-time')}
          />
        )}
      </ListGroup>
      {isDenied && <PermissionHint />}
    </>
  );
}
