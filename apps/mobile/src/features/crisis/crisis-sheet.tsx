import type { CrisisCategory } from '@tendril/domain/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import {
  MAX_BAR_FONT_SCALE,
  SPACING,
  useIsCompactLayout,
  useIsLargeTextLayout,
} from '@/constants/theme';

import { CountryButton } from './country-button';
import { CountryPicker } from './country-picker';
import { CrisisServices } from './crisis-services';
import { PageModal } from './page-modal';
import { SheetHeader } from './sheet-header';
import { MAX_LEADING_FONT_SCALE } from './sheet-layout';
import { useCrisisCountry } from './use-crisis-country';

const AVATAR_DIAMETER = 84;

const DEFAULT_GUIDANCE = 'A trained person can talk with you right now.';
const GUIDANCE_BY_CATEGORY: Partial<Record<CrisisCategory, string>> = {
  overdose: 'If you’ve taken something, call emergency services now, even if you feel okay.',
  abuse: 'Reach out when it’s safe to. Calls and texts can show in your phone’s history.',
};

interface CrisisSheetProps {
  category?: CrisisCategory;
  onClose: () => void;
  /** The label of the last button, which also calls `onClose`. */
  backLabel?: string;
  /** Shown under the leading services. */
  children?: ReactNode;
}

/** Uses bundled data only: no navigator, account, Firestore or network. */
export function CrisisSheet({
  category,
  onClose,
  backLabel = 'Back to Tendril',
  children,
}: CrisisSheetProps): ReactElement {
  const { countryCode, countryName } = useCrisisCountry();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  const header = (
    <SheetHeader closeLabel="Close" onClose={onClose}>
      <CountryButton countryName={countryName} onPress={() => setIsPickerOpen(true)} />
    </SheetHeader>
  );

  return (
    <>
      <Screen header={header}>
        <View style={styles.introduction}>
          {!isLargeText && (
            <CompanionAvatar pose="concerned" size={isCompact ? 'medium' : AVATAR_DIAMETER} />
          )}
          {/* A larger heading would push the first number off the screen. */}
          <Heading
            variant="headline"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.heading}
          >
            You don’t have to face this alone.
          </Heading>
        </View>
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_LEADING_FONT_SCALE}>
          {(category && GUIDANCE_BY_CATEGORY[category]) ?? DEFAULT_GUIDANCE}
        </AppText>
        <CrisisServices key={countryCode} countryCode={countryCode} category={category}>
          {children}
        </CrisisServices>
        <Button label={backLabel} variant="tinted" style={styles.backButton} onPress={onClose} />
      </Screen>
      <PageModal visible={isPickerOpen} label="Choose your country" onClose={closePicker}>
        <Screen scroll={false}>
          <SheetHeader closeLabel="Close country list" onClose={closePicker}>
            <Heading variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Where are you now?
            </Heading>
          </SheetHeader>
          <CountryPicker onSelect={closePicker} />
        </Screen>
      </PageModal>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
  backButton: { marginTop: 'auto' },
});
