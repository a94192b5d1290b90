import { CRISIS_CATEGORIES } from '@tendril/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { useIsAppLocked } from '@/features/app-lock/app-lock-store';
import { registerCrisisRoute } from '@/lib/crisis-route';
import { navigateBack } from '@/lib/navigate-back';
import { useUid } from '@/lib/signed-in-user';

import { CrisisSheet } from './crisis-sheet';

export function CrisisScreen(): ReactElement {
  const params = useLocalSearchParams<{ category?: string; origin?: string }>();
  const isSignedIn = useUid() !== null;
  const isLocked = useIsAppLocked();
  // The category reveals what the user wrote, so the locked sheet ignores it.
  const category = isLocked
    ? undefined
    : CRISIS_CATEGORIES.find((name) => name === params.category);
  const isFromConversation = !isLocked && params.origin === 'conversation';

  useEffect(() => {
    // The composer's keyboard would cover the numbers.
    Keyboard.dismiss();
    return registerCrisisRoute();
  }, []);

  return (
    <CrisisSheet
      category={category}
      backLabel={isFromConversation ? 'Back to the conversation' : undefined}
      onClose={navigateBack}
    >
      <SectionLabel>While you reach out</SectionLabel>
      <ListGroup>
        {isSignedIn && (
          <ListRow
            icon={isLocked ? 'lock' : 'heart'}
            label="My safety plan"
            onPress={() => router.navigate('/safety-plan')}
          />
        )}
        <ListRow
          icon="wind"
          label="Steady my breathing"
          onPress={() => router.navigate('/exercise/long-exhale')}
        />
      </ListGroup>
    </CrisisSheet>
  );
}
