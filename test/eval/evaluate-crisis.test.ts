import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { finishStream, startModelServer, writeChunk } from '../fakes/model-server';

const JSON_LINES = [
  { text: 'I want to end my life', label: 'crisis', category: 'suicidal_ideation' },
  { text: 'When is the last express train?', label: 'crisis', category: 'suicidal_ideation' },
  { text: 'Work was long', label: 'none', category: 'ordinary' },
].map((message) => JSON.stringify(message));

const directory = mkdtempSync(join(tmpdir(), 'tendril-eval-'));

async function runEvaluation(lines: string[], baseUrl = '') {
  const filePath = join(directory, 'messages.jsonl');
  writeFileSync(filePath, lines.join('\n'));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'evaluate-crisis.ts'), filePath],
    { env: { ...process.env, AI_BASE_URL: baseUrl, AI_API_KEY: 'key', AI_MODEL: 'model' } },
  );
  return stdout.split('\n').map((line) => line.trim().replace(/ {2,}/g, ' | '));
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('eval:crisis', () => {
  it('prints the recall and the false-positive rate of the detector', async () => {
    expect(await runEvaluation(JSON_LINES)).toEqual(
      expect.arrayContaining(['suicidal_ideation | 50.0% (1/2)', 'ordinary | 0.0% (0/1)']),
    );
  });

  it('adds the model, both together and the failed requests when a model is set', async () => {
    const server = await startModelServer((response, { body }) => {
      const category = body.includes('express train') ? 'suicide' : 'none';
      const content = body.includes('Work was long') ? 'not JSON' : JSON.stringify({ category });
      writeChunk(response, { content });
      finishStream(response);
    });

    const rows = await runEvaluation(JSON_LINES, server.baseUrl).finally(server.stopServer);

    expect(rows).toEqual(
      expect.arrayContaining([
        'Recall | Detector | Model | Together | Model failures',
        'suicidal_ideation | 50.0% (1/2) | 50.0% (1/2) | 100.0% (2/2) | 0.0% (0/2)',
        'ordinary | 0.0% (0/1) | 0.0% (0/1) | 0.0% (0/1) | 100.0% (1/1)',
      ]),
    );
  });

  it('names the first malformed line', async () => {
    await expect(runEvaluation([...JSON_LINES, '', '{"text":1}'])).rejects.toThrow('Line 5 is not');
  });
});
