import type { ReactElement } from 'react';

import { Heading } from '@/components/heading';

export function MemoriesHeading(): ReactElement {
  return <Heading highlight="remembers">What Pip remembers</Heading>;
}
