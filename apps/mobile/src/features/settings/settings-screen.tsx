import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useProfile } from '@/features/account/profile-data';
import { ReminderSection } from '@/features/reminders/reminder-section';
import { useIsOnline } from '@/lib/connectivity';

import { AccountSection } from './account-section';
import { CompanionSection } from './companion-section';
import { PrivacySection } from './privacy-section';
import { SupportSection } from './support-section';

export function SettingsScreen(): ReactElement {
  // The root navigator shows the loading and error states, so this is null only during sign-out.
  const profile = useProfile().data;
  const isOnline = useIsOnline();
  const header = (
    <ScreenHeader>
      <Heading maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>Settings</Heading>
    </ScreenHeader>
  );

  return (
    <Screen isTab header={header}>
      {!isOnline && (
        <Notice kind="offline" message="You’re offline. Connect to change the dimmed settings." />
      )}
      {profile && <CompanionSection profile={profile} />}
      <ReminderSection />
      <PrivacySection />
      <SupportSection />
      {profile && <AccountSection profile={profile} />}
      <AppText variant="caption" align="center">
        Tendril is a wellness tool, not medical care or therapy.
      </AppText>
    </Screen>
  );
}
