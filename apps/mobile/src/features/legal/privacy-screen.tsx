import type { ReactElement } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

const SECTIONS: LegalSection[] = [
  {
    title: 'What we keep',
    paragraphs: [
      'Your email address, name, settings, time zone, country and subscription status. Your chats, plans, small steps, moods, journal, safety plan and the notes Pip makes. We also count your daily messages, and mark a message that shows signs of a crisis.',
      'It is stored with Google’s Firebase until you delete it. Other users can’t see it. It isn’t end-to-end encrypted, because our server has to read it for Pip to reply.',
    ],
  },
  {
    title: 'What goes to the AI',
    paragraphs: [
      'With your consent, our AI provider receives your name, what you write or say to Pip, Pip’s notes and which exercises helped, to write replies and plans. Exercise notes and your own small steps are also checked there for signs of a crisis.',
      'A recording is turned into text, and we don’t store the audio. Your email address, moods, own journal entries and safety plan are never sent. You can withdraw consent in Settings at any time.',
    ],
  },
  {
    title: 'Ads and crash reports',
    paragraphs: [
      'Nothing about you chooses an ad, and Tendril has no advertising or analytics trackers. We don’t sell your data.',
      'When something breaks, Bugsnag receives the kind of error, the app version and details of your phone’s model and system. It never receives your words, your email address or your account id.',
      'A mail provider receives your address to deliver sign-in codes. We count crisis referrals each month, with nothing that identifies anyone.',
    ],
  },
  {
    title: 'On your phone',
    paragraphs: [
      'Recent chats, your plan, your journal and unsent drafts are kept on your phone so they work offline. Signing out erases them. If you’re signed out without asking to be, unsent drafts wait for your next sign-in. Tendril erases them when someone else signs in, or when it’s opened after 30 days.',
      'Reminders never say anything personal, and the app lock in Settings keeps out someone who picks up your phone.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      'In Settings you can export everything, delete any of Pip’s notes, clear your chat or delete your account. Deleting your account starts at once and is complete within 30 days.',
      'For questions, use the support contact on Tendril’s page in your app store.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Your privacy"
      summary="What you share is used to run Tendril for you. It is never sold or used to pick ads, and you can export or delete all of it."
      sections={SECTIONS}
      relatedPage={{ label: 'Read the terms of use', href: '/terms' }}
    />
  );
}
