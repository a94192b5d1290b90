import { Platform } from 'react-native';

export interface ContactLink {
  method: 'call' | 'sms' | 'web';
  /** A phone number as it is displayed, or a URL. */
  address: string;
  smsKeyword?: string;
}

/** iOS refuses a `tel:` URL that contains `*` or `#`, so such a number is only shown as text. */
export function isDialable(phoneNumber: string): boolean {
  return !/[*#]/.test(phoneNumber);
}

export function buildContactUrl({ method, address, smsKeyword }: ContactLink): string {
  if (method === 'web') return address;
  // The "(0)" in "+44 (0)20 …" is dialed only without the country code.
  const digits = address.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
  if (method === 'call') return `tel:${digits}`;
  if (smsKeyword === undefined) return `sms:${digits}`;
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${digits}${separator}body=${encodeURIComponent(smsKeyword)}`;
}
