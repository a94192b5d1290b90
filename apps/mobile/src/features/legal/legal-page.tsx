import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { SPACING } from '@/constants/theme';

export interface LegalSection {
  title: string;
  paragraphs: string[];
}

interface LegalPageProps {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <Heading>{title}</Heading>
      <Card variant="featured">
        <SectionLabel>In short</SectionLabel>
        <AppText>{summary}</AppText>
      </Card>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <Heading variant="title">{section.title}</Heading>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable color="textMuted">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.md } });
