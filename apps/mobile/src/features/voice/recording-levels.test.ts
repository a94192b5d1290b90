import { isSilentRecording } from './recording-levels';

it.each([
  ['an accidental tap', { durationMs: 200, levels: [-10] }],
  ['room noise', { durationMs: 5000, levels: [-70, -62, -160] }],
])('treats %s as silence', (_recording, progress) => {
  expect(isSilentRecording(progress)).toBe(true);
});

it.each([
  ['one quiet word', { durationMs: 5000, levels: [-70, -48, -70] }],
  ['a recording without metering', { durationMs: 5000, levels: [] }],
])('keeps %s', (_recording, progress) => {
  expect(isSilentRecording(progress)).toBe(false);
});
