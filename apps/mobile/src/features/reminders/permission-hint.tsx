import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useServices } from '@/lib/services';

export function PermissionHint(): ReactElement {
  const { reminderScheduler } = useServices();
  return (
    <Notice title="Notifications are off" message="Your phone won’t show Tendril’s reminders.">
      <Button
        label="Enable in system settings"
        variant="tinted"
        size="small"
        onPress={() => reminderScheduler.openSystemSettings()}
      />
    </Notice>
  );
}
