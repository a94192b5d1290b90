import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, scenePattern = ''] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [SCENE_PATTERN]');
  process.exit(1);
}

const { status } = spawnSync('playwright', ['test', '--config=test/screenshots'], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
    SCENE_PATTERN: scenePattern,
  },
});
process.exitCode = status ?? 1;
