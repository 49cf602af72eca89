import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// The command writes under its working directory, so each test runs it in a directory of its own.
function runReviewCommand(testInfo, regions) {
  mkdirSync(testInfo.outputDir, { recursive: true });
  const commandArguments = [path.resolve('dev/render/renderReview.js'), ...regions];
  return spawnSync(path.resolve('node_modules/.bin/tsx'), commandArguments, {
    cwd: testInfo.outputDir,
    encoding: 'utf8',
  });
}

test('writes each document of a state, and an index with its citations', () => {
  const testInfo = test.info();

  runReviewCommand(testInfo, ['FL']);

  const fileNames = readdirSync(testInfo.outputPath('output/review/FL'));
  expect(fileNames.filter((name) => name.endsWith('.pdf')).sort()).toEqual([
    'estate_plan.pdf',
    'poa_financial.pdf',
    'poa_healthcare.pdf',
    'will.pdf',
  ]);
  expect(readFileSync(testInfo.outputPath('output/review/index.html'), 'utf8')).toMatch(
    /732\.502.*709\.2105.*765\.202/s,
  );
});

test('refuses an unknown state code', () => {
  expect(runReviewCommand(test.info(), ['ZZ'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage: npm run render:review'),
  });
});
