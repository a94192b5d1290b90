import type { MoodValue } from '@tendril/domain/records';
import { render, screen } from '@testing-library/react-native';

import { MoodChart } from './mood-chart';

type RatingPair = [before: MoodValue | null, after: MoodValue | null];

function renderChart(...ratingPairs: RatingPair[]) {
  const sessions = ratingPairs.map(([before, after], index) => ({
    day: { id: `day-${index}`, dayNumber: (index % 10) + 1 },
    mood: { before, after },
  }));
  render(<MoodChart sessions={sessions} />);
}

it('describes every rating in its text alternative', () => {
  renderChart([1, 3], [null, null], [2, null], [null, 5]);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Day 1: rough before, okay after. Day 3: low before. Day 4: great after.',
  );
});

it('shows the last ten rated sessions', () => {
  renderChart(...Array.from({ length: 12 }, (): RatingPair => [2, null]));

  expect(screen.getByRole('img')).toHaveAccessibleName(/^Day 3: .* Day 2: low before\.$/);
});

it('counts improvement only over sessions with both ratings', () => {
  renderChart([1, 3], [3, 3], [2, 4], [2, null]);

  expect(screen.getByText('You felt better after 2 of 3 sessions.')).toBeOnTheScreen();
});

it('gives no count when no session improved the mood', () => {
  renderChart([3, 2], [3, 3]);

  expect(screen.getByText(/^Feelings don’t always shift/)).toBeOnTheScreen();
});

it('renders nothing without a rating', () => {
  renderChart([null, null]);

  expect(screen.toJSON()).toBeNull();
});
