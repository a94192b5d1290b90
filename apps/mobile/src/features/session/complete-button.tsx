import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { useIsOnline } from '@/lib/connectivity';

import type { SmallStepForm } from './use-small-step-form';

interface CompleteButtonProps {
  dayNumber: number;
  form: SmallStepForm;
}

export function CompleteButton({ dayNumber, form }: CompleteButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {form.errorMessage !== null && <FieldError message={form.errorMessage} />}
      {!isOnline && (
        <AppText variant="caption" align="center">
          You’re offline. You can finish as soon as you’re back.
        </AppText>
      )}
      <Button
        label={`Complete Day ${dayNumber}`}
        busy={form.isBusy}
        disabled={!isOnline}
        onPress={form.submitStep}
      />
    </>
  );
}
