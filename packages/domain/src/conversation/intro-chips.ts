import type { IntroStage } from '../records';
import { collapseWhitespace, normalizeText } from '../text';

export interface ChipGroup {
  labels: readonly string[];
  /** True when chips toggle and are sent together. False when a tap sends the label. */
  isMultiSelect: boolean;
}

/** The chips of each intro stage. The check-in uses the same ones for its three stages. */
export const INTRO_CHIPS: Record<IntroStage, ChipGroup> = {
  name: { labels: ['I’d rather not say'], isMultiSelect: false },
  feelings: {
    labels: ['Overwhelmed', 'Anxious', 'Tired', 'Low', 'Lonely', 'On edge', 'Mostly okay'],
    isMultiSelect: true,
  },
  stressors: {
    labels: ['Work', 'Sleep', 'Money', 'Family', 'A relationship', 'Health', 'Feeling alone'],
    isMultiSelect: true,
  },
  goals: {
    labels: ['Feel calmer', 'Sleep better', 'Worry less', 'Be kinder to myself', 'Set boundaries'],
    isMultiSelect: true,
  },
  tone: { labels: ['Gentle', 'Direct', 'Playful'], isMultiSelect: false },
  replyLength: { labels: ['Short and simple', 'A little longer'], isMultiSelect: false },
};

/** The text of the message for selected chips and typed text. Either may be empty. */
export function formatChipAnswer(selectedLabels: readonly string[], typedText: string): string {
  return [selectedLabels.join(', '), typedText.trim()].filter(Boolean).join('\n');
}

/** The labels that make up the first line of `text`. Empty when that line holds anything else. */
export function findSelectedLabels(stage: IntroStage, text: string): string[] {
  const [firstLine = ''] = text.trim().split('\n');
  const items = firstLine.split(',').map(normalizeText);
  const labels = items.flatMap((item) =>
    INTRO_CHIPS[stage].labels.filter((label) => normalizeText(label) === item),
  );
  return labels.length === items.length ? labels : [];
}

/** The inverse of `formatChipAnswer`: each selected label, then the typed text as one item. */
export function parseChipAnswer(stage: IntroStage, text: string): string[] {
  const selectedLabels = findSelectedLabels(stage, text);
  const lines = text.trim().split('\n');
  const typedLines = selectedLabels.length > 0 ? lines.slice(1) : lines;
  return [...selectedLabels, collapseWhitespace(typedLines.join(' '))].filter(Boolean);
}
