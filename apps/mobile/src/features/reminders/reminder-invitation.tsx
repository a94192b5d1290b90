import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { SwitchRow } from '@/components/switch-row';
import { useIsOnline } from '@/lib/connectivity';

import { PermissionHint } from './permission-hint';
import { formatReminderTime } from './reminder-time';
import { useReminder } from './use-reminder';

/** Offers the daily reminder, unless it was already on or refused. */
export function ReminderInvitation(): ReactElement | null {
  const { isEnabled, isDenied, reminderTime, setEnabled } = useReminder();
  const isOnline = useIsOnline();
  const [hasAnswered, setHasAnswered] = useState(false);

  if (!hasAnswered && (isEnabled || isDenied || !isOnline)) return null;
  if (isDenied) return <PermissionHint />;
  return (
    <ListGroup>
      <SwitchRow
        icon="bell"
        label="A gentle nudge each day?"
        description={`At ${formatReminderTime(reminderTime)}. Change it in Settings.`}
        value={isEnabled}
        onValueChange={(shouldEnable) => {
          setHasAnswered(true);
          return setEnabled(shouldEnable);
        }}
      />
    </ListGroup>
  );
}
