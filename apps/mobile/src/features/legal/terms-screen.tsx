import { FREE_MESSAGES_PER_DAY } from '@tendril/domain/limits';
import type { ReactElement } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

const SECTIONS: LegalSection[] = [
  {
    title: 'What Tendril is',
    paragraphs: [
      'Tendril is a wellness tool for people aged 18 or older. It is not medical care, diagnosis or therapy, and it doesn’t replace a professional. Ask a doctor or pharmacist about any medication or treatment.',
      'Pip is an AI. Its replies and plans can be wrong or may not fit you, so use your own judgment, and stop any exercise that doesn’t feel right.',
    ],
  },
  {
    title: 'Not for a crisis',
    paragraphs: [
      'No person watches your conversations, and Tendril can’t send help. It tries to notice signs of danger and show crisis lines, but it can miss them. If you or someone else is in danger, call your local emergency number.',
    ],
  },
  {
    title: 'Free and paid',
    paragraphs: [
      `The intro, your first day, ${FREE_MESSAGES_PER_DAY} chat messages a day, the exercises, your journal and crisis help are free, with a labeled ad on Home. A subscription opens every day and further plans, lifts the daily message limit and removes ads.`,
      'Your app store charges the price shown when you subscribe, and again each period until you cancel there. Cancel at least 24 hours before a renewal. The store handles refunds. Deleting the app or your account doesn’t cancel a subscription.',
      'When a subscription ends you keep your completed days, your journal and your export.',
    ],
  },
  {
    title: 'Your words and your account',
    paragraphs: [
      'What you write is yours. You let us store and process it only to run Tendril for you, as the Privacy page describes.',
      'Don’t use Tendril to harm anyone, break the law, reach someone else’s account or overload the service. We may limit or close an account that does.',
    ],
  },
  {
    title: 'Changes and questions',
    paragraphs: [
      'Tendril may change, and may sometimes be unavailable. Nothing here takes away rights that the law gives you. For questions, use the support contact on Tendril’s page in your app store.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage
      title="Terms of use"
      summary="Tendril is self-care for adults, not treatment. Pip is an AI. A subscription renews until you cancel it in your app store."
      sections={SECTIONS}
      relatedPage={{ label: 'Read about your privacy', href: '/privacy' }}
    />
  );
}
