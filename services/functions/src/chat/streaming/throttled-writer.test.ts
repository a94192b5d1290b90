import { ThrottledWriter } from './throttled-writer';

const INTERVAL_MS = 500;

function createWriter(writeDurationMs = 10) {
  const writeText = jest.fn(
    (_text: string) => new Promise<void>((resolve) => setTimeout(resolve, writeDurationMs)),
  );
  const getWrittenTexts = () => writeText.mock.calls.flat();
  return { writer: new ThrottledWriter(writeText, INTERVAL_MS), writeText, getWrittenTexts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ThrottledWriter', () => {
  it('holds text back until it starts', async () => {
    const { writer, getWrittenTexts } = createWriter();
    writer.setText('One.');
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    writer.setText('One. Two.');

    writer.start();

    expect(getWrittenTexts()).toEqual(['One. Two.']);
  });

  it('writes the first text at once and the newest after the interval', async () => {
    const { writer, getWrittenTexts } = createWriter();
    writer.start();

    for (const text of ['A', 'AB', 'ABC']) writer.setText(text);

    await jest.advanceTimersByTimeAsync(INTERVAL_MS - 1);
    expect(getWrittenTexts()).toEqual(['A']);
    await jest.advanceTimersByTimeAsync(10 * INTERVAL_MS);
    expect(getWrittenTexts()).toEqual(['A', 'ABC']);
  });

  it('keeps one write in flight', async () => {
    const { writer, getWrittenTexts } = createWriter(2000);
    writer.start();

    for (const text of ['A', 'AB']) writer.setText(text);

    await jest.advanceTimersByTimeAsync(1999);
    expect(getWrittenTexts()).toEqual(['A']);
    await jest.advanceTimersByTimeAsync(1);
    expect(getWrittenTexts()).toEqual(['A', 'AB']);
  });

  it('writes nothing after it stops', async () => {
    const { writer, getWrittenTexts } = createWriter();
    writer.start();
    for (const text of ['A', 'AB']) writer.setText(text);

    await Promise.all([writer.stop(), jest.runAllTimersAsync()]);

    expect(getWrittenTexts()).toEqual(['A']);
  });

  it('writes nothing after a failed write', async () => {
    const { writer, writeText, getWrittenTexts } = createWriter();
    writeText.mockRejectedValueOnce(new Error('NOT_FOUND'));
    writer.start();

    for (const text of ['A', 'AB']) writer.setText(text);
    await jest.runAllTimersAsync();

    expect(getWrittenTexts()).toEqual(['A']);
  });
});
