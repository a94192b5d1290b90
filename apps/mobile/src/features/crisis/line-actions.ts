import type { IconName } from '@/components/icon';
import type { CrisisLine } from '@/data/crisis-lines';

import { isDialable, type ContactLink } from './contact-link';

interface LineAction extends ContactLink {
  verb: string;
  icon: IconName;
}

const HOURS_LABELS: Record<CrisisLine['hours'], string> = {
  always: 'Open day and night',
  limited: 'Limited hours',
  unknown: 'Hours may vary',
};

/** The ways to reach `line` by phone, the call first. */
export function listLineActions({ phoneNumber, smsNumber, smsKeyword }: CrisisLine): LineAction[] {
  const actions: LineAction[] = [];
  if (phoneNumber && isDialable(phoneNumber)) {
    actions.push({
      method: 'call',
      address: phoneNumber,
      verb: 'Call',
      icon: 'phone',
    });
  }
  if (smsNumber) {
    actions.push({
      method: 'sms',
      address: smsNumber,
      smsKeyword,
      verb: 'Text',
      icon: 'sms',
    });
  }
  return actions;
}

/** Every number of `line` as text, for someone who must use another phone. */
function listLineNumbers({
  phoneNumber,
  smsNumber,
  smsKeyword,
}: CrisisLine): (string | undefined)[] {
  if (phoneNumber && phoneNumber === smsNumber) return [`Call or text ${phoneNumber}`];
  return [
    phoneNumber && (isDialable(phoneNumber) ? phoneNumber : `Dial ${phoneNumber} on your keypad`),
    smsNumber && (smsKeyword ? `Text ${smsKeyword} to ${smsNumber}` : `Text ${smsNumber}`),
  ];
}

export function describeLine(line: CrisisLine): string {
  const purpose = line.kind === 'abuse' && 'For abuse or violence';
  return [purpose, ...listLineNumbers(line), HOURS_LABELS[line.hours]].filter(Boolean).join('\n');
}
