import type { CrisisCategory } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { CRISIS_LINES, type CrisisLine } from '@/data/crisis-lines';
import { CRISIS_REGIONS } from '@/data/crisis-regions';

import { CrisisLineCard } from './crisis-line-card';
import { EmergencyCard } from './emergency-card';
import { HelplineFinderCard } from './helpline-finder-card';

const MAX_LINES_ABOVE_EMERGENCY = 2;

interface CrisisServicesProps {
  countryCode: string | null;
  category?: CrisisCategory;
}

/** One country's services, with those for `category` first. It never borrows another's numbers. */
export function CrisisServices({ countryCode, category }: CrisisServicesProps): ReactElement {
  const countryLines = CRISIS_LINES[countryCode ?? ''] ?? [];
  const emergencyNumber = CRISIS_REGIONS[countryCode ?? '']?.emergencyNumber ?? null;

  const leadingKind = category === 'abuse' ? 'abuse' : 'crisis';
  const leadingLines = countryLines.filter(({ kind }) => kind === leadingKind);
  const lines = [...leadingLines, ...countryLines.filter(({ kind }) => kind !== leadingKind)];
  const emergencyIndex =
    category === 'overdose' ? 0 : Math.min(leadingLines.length, MAX_LINES_ABOVE_EMERGENCY);
  const hasAlwaysOpenLine = lines.some(
    ({ kind, hours }) => kind === 'crisis' && hours === 'always',
  );

  function renderLine(line: CrisisLine): ReactElement {
    return <CrisisLineCard key={line.name} line={line} isPrimary={line === lines[0]} />;
  }

  return (
    <>
      {lines.slice(0, emergencyIndex).map(renderLine)}
      <EmergencyCard emergencyNumber={emergencyNumber} />
      {lines.slice(emergencyIndex).map(renderLine)}
      {!hasAlwaysOpenLine && <HelplineFinderCard isPrimary={lines.length === 0} />}
    </>
  );
}
