import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SwitchRow } from '@/components/switch-row';
import { useIsLargeTextLayout } from '@/constants/theme';
import {
  DEFAULT_DISPLAY_PREFERENCES,
  updateDisplayPreferences,
  useDisplayPreferences,
} from '@/lib/display-preferences';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TEXT_SIZE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
] as const;

export function DisplayScreen(): ReactElement {
  const preferences = useDisplayPreferences();
  const isLargeText = useIsLargeTextLayout();

  return (
    <Screen header={<ScreenHeader leading="back" title="Display" />}>
      <Heading highlight="eyes">Easy on your eyes</Heading>
      <Card variant="tinted" direction="row">
        {!isLargeText && <CompanionAvatar />}
        <View style={styles.sample}>
          <AppText variant="quote">One small step is plenty.</AppText>
          <AppText variant="caption">This is how Tendril looks on this phone.</AppText>
        </View>
      </Card>
      <ListGroup>
        <ChoiceRow
          label="Appearance"
          icon="moon"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => updateDisplayPreferences({ appearance })}
        />
        <ChoiceRow
          label="Text size"
          description="Adds to your phone’s own text size"
          icon="textSize"
          options={TEXT_SIZE_OPTIONS}
          value={preferences.textSize}
          onChange={(textSize) => updateDisplayPreferences({ textSize })}
        />
        <SwitchRow
          label="High contrast"
          description="Stronger text and outlines"
          icon="contrast"
          value={preferences.isHighContrast}
          onValueChange={(isHighContrast) => updateDisplayPreferences({ isHighContrast })}
        />
      </ListGroup>
      <Button
        label="Reset to defaults"
        variant="tinted"
        disabled={shallow(preferences, DEFAULT_DISPLAY_PREFERENCES)}
        onPress={() => updateDisplayPreferences(DEFAULT_DISPLAY_PREFERENCES)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sample: { flex: 1 } });
