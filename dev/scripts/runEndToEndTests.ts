// Usage: npm run test:e2e -- [file name filter] [--name <test name pattern>] [--skip-build]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { exportWebBuild } from '../e2e/webBuild';
import { findFiles } from './paths';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { name: { type: 'string' }, 'skip-build': { type: 'boolean' } },
});

const testPaths = findFiles('dev/e2e', '.e2e.ts', positionals[0]);
if (!values['skip-build']) exportWebBuild();

const { status } = spawnSync(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=1',
    ...(values.name ? [`--test-name-pattern=${values.name}`] : []),
    ...testPaths,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
