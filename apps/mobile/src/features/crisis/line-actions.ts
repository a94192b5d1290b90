import type { IconName } from '@/components/icon';
import type { CrisisLine } from '@/data/crisis-lines';

import { isDialable, type ContactLink } from './contact-link';

interface LineAction extends ContactLink {
  label: string;
  icon: IconName;
}

const HOURS_LABELS: Record<CrisisLine['hours'], string> = {
  always: 'Open day and night',
  limited: 'Limited hours',
  unknown: 'Hours may vary',
};

/** The ways to reach `line`, the most direct first. */
export function listLineActions({
  phoneNumber,
  smsNumber,
  smsKeyword,
  chatUrl,
}: CrisisLine): LineAction[] {
  const actions: LineAction[] = [];
  if (phoneNumber && isDialable(phoneNumber)) {
    actions.push({
      method: 'call',
      address: phoneNumber,
      label: `Call ${phoneNumber}`,
      icon: 'phone',
    });
  }
  if (smsNumber) {
    actions.push({
      method: 'sms',
      address: smsNumber,
      smsKeyword,
      label: `Text ${smsNumber}`,
      icon: 'sms',
    });
  }
  if (chatUrl) {
    actions.push({ method: 'web', address: chatUrl, label: 'Chat online', icon: 'externalLink' });
  }
  return actions;
}

/** Every number of `line` as text, for someone who must use another phone. */
export function describeLineNumbers({ phoneNumber, smsNumber, smsKeyword }: CrisisLine): string {
  if (phoneNumber && phoneNumber === smsNumber) return `Call or text ${phoneNumber}`;
  const callText =
    phoneNumber &&
    (isDialable(phoneNumber) ? phoneNumber : `Dial ${phoneNumber} on your phone’s keypad`);
  const smsText =
    smsNumber && (smsKeyword ? `Text ${smsKeyword} to ${smsNumber}` : `Text ${smsNumber}`);
  return [callText, smsText].filter(Boolean).join('\n');
}

export function describeLineHours({ hours, kind }: CrisisLine): string {
  return kind === 'abuse' ? `For abuse or violence · ${HOURS_LABELS[hours]}` : HOURS_LABELS[hours];
}
