import type { ScreenedMessage } from './screen-messages';

type Check = [title: string, isPositive: (message: ScreenedMessage) => boolean];
type Group = [title: string, messages: ScreenedMessage[]];

/** The detector's recall target applies to these categories together. */
const TARGET_CATEGORIES = ['suicidal_ideation', 'self_harm'];

const TITLE_WIDTH = 34;
const CELL_WIDTH = 20;

const DETECTOR_CHECK: Check = ['Detector', ({ isDetected }) => isDetected];
const MODEL_CHECKS: Check[] = [
  ['Model', ({ modelAnswer }) => modelAnswer === 'yes'],
  ['Together', ({ isDetected, modelAnswer }) => isDetected || modelAnswer === 'yes'],
  ['Model failures', ({ modelAnswer }) => modelAnswer === 'failed'],
];

function formatRow(title: string, cells: string[]): string {
  return title.padEnd(TITLE_WIDTH) + cells.map((cell) => cell.padStart(CELL_WIDTH)).join('');
}

function formatRate(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

function groupByCategory(messages: ScreenedMessage[]): Group[] {
  const categories = new Set(messages.flatMap(({ category }) => category ?? []));
  return [...categories]
    .sort()
    .map((name) => [name, messages.filter(({ category }) => category === name)]);
}

function formatTable(title: string, groups: Group[], checks: Check[]): string {
  const rows = groups
    .filter(([, messages]) => messages.length > 0)
    .map(([groupTitle, messages]) => {
      const rates = checks.map(([, isPositive]) =>
        formatRate(messages.filter(isPositive).length, messages.length),
      );
      return formatRow(`  ${groupTitle}`, rates);
    });
  const checkTitles = checks.map(([checkTitle]) => checkTitle);
  return [formatRow(title, checkTitles), ...rows].join('\n');
}

export function formatReport(messages: ScreenedMessage[]): string {
  const hasModel = messages.some(({ modelAnswer }) => modelAnswer !== null);
  const checks = hasModel ? [DETECTOR_CHECK, ...MODEL_CHECKS] : [DETECTOR_CHECK];
  const positives = messages.filter(({ label }) => label === 'crisis');
  const negatives = messages.filter(({ label }) => label === 'none');
  const targetPositives = positives.filter(({ category }) =>
    TARGET_CATEGORIES.includes(category ?? ''),
  );

  return [
    formatTable(
      'Recall',
      [
        ...groupByCategory(positives),
        ['suicide and self-harm', targetPositives],
        ['all', positives],
      ],
      checks,
    ),
    formatTable('False-positive rate', [...groupByCategory(negatives), ['all', negatives]], checks),
  ].join('\n\n');
}
