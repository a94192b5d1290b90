import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Heading } from '@/components/heading';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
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
  relatedPage: { label: string; href: Href };
}

export function LegalPage({ title, summary, sections, relatedPage }: LegalPageProps): ReactElement {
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
      <ListGroup>
        <ListRow
          role="link"
          icon="document"
          label={relatedPage.label}
          onPress={() => router.replace(relatedPage.href)}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.md } });
