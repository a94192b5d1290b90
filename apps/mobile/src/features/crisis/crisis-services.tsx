import type { CrisisCategory } from '@tendril/domain/records';
import type { ReactElement, ReactNode } from 'react';

import { SectionLabel } from '@/components/section-label';
import { useIsCompactLayout } from '@/constants/theme';
import { CRISIS_LINES, type CrisisLine } from '@/data/crisis-lines';
import { CRISIS_REGIONS } from '@/data/crisis-regions';

import { CrisisLineCard } from './crisis-line-card';
import { EmergencyCard } from './emergency-card';
import { HelplineFinderCard } from './helpline-finder-card';

interface CrisisServicesProps {
  countryCode: string | null;
  category?: CrisisCategory;
  /** Shown between the services for `category` and the other lines. */
  children?: ReactNode;
}

/** One country's services, with those for `category` first. It never borrows another's numbers. */
export function CrisisServices({
  countryCode,
  category,
  children,
}: CrisisServicesProps): ReactElement {
  const maxLinesAboveEmergency = useIsCompactLayout() ? 1 : 2;
  const lines = CRISIS_LINES[countryCode ?? ''] ?? [];
  const emergencyNumber = CRISIS_REGIONS[countryCode ?? '']?.emergencyNumber ?? null;

  const crisisLines = lines.filter(({ kind }) => kind === 'crisis');
  const abuseLines = lines.filter(({ kind }) => kind === 'abuse');
  const areAbuseLinesFirst = category === 'abuse' && abuseLines.length > 0;
  const leadingLines = areAbuseLinesFirst ? abuseLines : crisisLines;
  const otherLines = areAbuseLinesFirst ? crisisLines : abuseLines;
  const emergencyIndex = category === 'overdose' ? 0 : maxLinesAboveEmergency;
  const hasAlwaysOpenLine = crisisLines.some(({ hours }) => hours === 'always');

  function renderLine(line: CrisisLine): ReactElement {
    return <CrisisLineCard key={line.name} line={line} isPrimary={line === leadingLines[0]} />;
  }

  return (
    <>
      {leadingLines.slice(0, emergencyIndex).map(renderLine)}
      <EmergencyCard emergencyNumber={emergencyNumber} />
      {leadingLines.slice(emergencyIndex).map(renderLine)}
      {!hasAlwaysOpenLine && <HelplineFinderCard isPrimary={lines.length === 0} />}
      {children}
      {otherLines.length > 0 && (
        <SectionLabel>
          {areAbuseLinesFirst ? 'More people to talk to' : 'If someone is hurting you'}
        </SectionLabel>
      )}
      {otherLines.map(renderLine)}
    </>
  );
}
