import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useIsCrisisRouteOpen } from '@/lib/crisis-route';

import { createFirstScreenListeners } from './first-screen-listeners';
import { RootScreenFrame } from './root-screen-frame';
import { useAccountStage, type AccountStage } from './use-account-stage';
import { useStackOptions } from './use-stack-options';

const MODAL_OPTIONS = { presentation: 'modal' } as const;
const STAGE_OPTIONS = { animation: 'fade' } as const;
const FIRST_SCREEN_PROPS = { options: STAGE_OPTIONS, listeners: createFirstScreenListeners };

/**
 * Holds the stage while the Crisis sheet is open. A new stage would remove every screen beneath the
 * sheet, and iOS cannot turn a presented modal into the first screen of its stack.
 */
function useDeferredStage(stage: AccountStage): AccountStage {
  const isCrisisOpen = useIsCrisisRouteOpen();
  const [deferredStage, setDeferredStage] = useState(stage);
  if (!isCrisisOpen && deferredStage !== stage) setDeferredStage(stage);
  return deferredStage;
}

/** When a guard turns false, the router opens the first screen whose guard is true. */
export function RootNavigator(): ReactElement {
  const accountStage = useAccountStage();
  const stage = useDeferredStage(accountStage);
  const screenOptions = useStackOptions();
  // The routes stay open while the account loads, so a deep link is kept.
  const canBeReady = stage === 'ready' || stage === 'loading';

  function isAwaitingAccount(routeName: string): boolean {
    if (accountStage === 'signedOut') return stage !== 'signedOut';
    // The safety plan needs no profile, and the Crisis sheet beneath it holds the stage.
    return stage === 'loading' && routeName !== 'safety-plan';
  }

  return (
    <Stack
      screenOptions={screenOptions}
      screenLayout={({ route, children }) => (
        <RootScreenFrame routeName={route.name} isAccountLoading={isAwaitingAccount(route.name)}>
          {children}
        </RootScreenFrame>
      )}
    >
      <Stack.Protected guard={canBeReady}>
        <Stack.Screen name="(member)" {...FIRST_SCREEN_PROPS} />
        <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'creatingPlan' || canBeReady}>
        <Stack.Screen
          name="creating-plan"
          options={STAGE_OPTIONS}
          listeners={stage === 'creatingPlan' ? createFirstScreenListeners : undefined}
        />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'intro'}>
        <Stack.Screen name="intro" {...FIRST_SCREEN_PROPS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="welcome" {...FIRST_SCREEN_PROPS} />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'signedOut'}>
        <Stack.Screen name="safety-plan" options={MODAL_OPTIONS} />
        <Stack.Screen name="account" />
        <Stack.Screen name="delete-account" />
        <Stack.Screen name="export" />
      </Stack.Protected>
      <Stack.Screen name="exercise/[exerciseId]" />
      <Stack.Screen name="crisis" options={MODAL_OPTIONS} />
    </Stack>
  );
}
