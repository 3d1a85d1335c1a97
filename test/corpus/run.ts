import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  options: { corpus: { type: 'string' } },
  allowPositionals: true,
});
if (!values.corpus) throw new Error('Usage: npm run test:corpus -- --corpus DIR [TEST_FILE...]');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), ...positionals, '--selectProjects', 'corpus'],
  { stdio: 'inherit', env: { ...process.env, CORPUS_DIRECTORY: path.resolve(values.corpus) } },
);
process.exit(status ?? 1);
