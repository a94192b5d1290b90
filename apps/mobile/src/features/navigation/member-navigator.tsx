import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './use-stack-options';

export function MemberNavigator(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
