import { buildBreathTimeline, getBreathPhase } from './breath-timeline';
import { BOX_BREATHING, LONG_EXHALE } from './breathing-exercises';
import { EXERCISES } from './catalog';

const breathingExercises = Object.values(EXERCISES).filter(
  (exercise) => exercise.type === 'breathing',
);

describe.each(breathingExercises)('the timeline of $id', (exercise) => {
  it.each([false, true])('ends on an exhale when skipsHolds is %s', (skipsHolds) => {
    const { phases } = buildBreathTimeline(exercise, { skipsHolds });

    expect(phases.at(-1)).toMatchObject({
      kind: 'exhale',
      endVolume: 0,
      breathNumber: exercise.breathCount,
    });
  });

  it('lasts as long as the catalog states', () => {
    const { durationMs } = buildBreathTimeline(exercise, { skipsHolds: false });

    expect(durationMs).toBe(exercise.durationSec * 1000);
  });
});

describe('getBreathPhase', () => {
  it.each([
    [0, 'inhale', 1],
    [3999, 'inhale', 1],
    [4000, 'exhale', 1],
    [10_000, 'inhale', 2],
    [119_999, 'exhale', 12],
  ])('maps %i ms of the long exhale to the %s of breath %i', (elapsedMs, kind, breathNumber) => {
    const timeline = buildBreathTimeline(LONG_EXHALE, { skipsHolds: false });

    expect(getBreathPhase(timeline, elapsedMs)).toMatchObject({ kind, breathNumber });
  });

  it('returns null at the end of the timeline', () => {
    const timeline = buildBreathTimeline(LONG_EXHALE, { skipsHolds: false });

    expect(getBreathPhase(timeline, timeline.durationMs)).toBeNull();
  });

  it.each([
    [false, 'hold'],
    [true, 'exhale'],
  ])('with skipsHolds %s, follows the inhale of box breathing with: %s', (skipsHolds, kind) => {
    const timeline = buildBreathTimeline(BOX_BREATHING, { skipsHolds });

    expect(getBreathPhase(timeline, 4000)?.kind).toBe(kind);
  });
});
