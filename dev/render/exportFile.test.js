import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  addPerson,
  buildShares,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../test/planEdits';
import plan from '../plans/family-colorado.json';
import { parseExportFile, readExportFile } from './exportFile';

it.each([
  ['profile.dob: Expected a date', updateProfile(plan, { dob: '05/17/1986' })],
  ['profile.region: Expected a state code', updateProfile(plan, { region: 'Colorado' })],
  ['beneficiaries: Duplicate id', addPerson(plan, plan.beneficiaries[0])],
  [
    'beneficiaries[1].isDeceased: Invalid input',
    updatePerson(plan, 'mia', { isDeceased: 'false' }),
  ],
  ['assets[0].currency: Expected a currency code', updateAsset(plan, 'house', { currency: '$' })],
  [
    'assets[0].allocations[0].percent: Expected a decimal',
    updateAsset(plan, 'house', { allocations: buildShares({ ana: '50%' }) }),
  ],
  [
    'documents[1].answers.effectiveDate: Expected a date',
    updateAnswers(plan, 'poa_financial', { effectiveDate: '2027-02-30' }),
  ],
  [
    'documents[1].answers.powers[0]: Invalid option',
    updateAnswers(plan, 'poa_financial', { powers: ['Banking'] }),
  ],
])('rejects a plan with %j', (expectedMessage, invalidPlan) => {
  expect(() => parseExportFile(JSON.stringify(invalidPlan))).toThrow(expectedMessage);
});

describe('readExportFile', () => {
  let filePath;

  beforeEach(async () => {
    filePath = path.join(await mkdtemp(path.join(os.tmpdir(), 'heirwell-')), 'plan.json');
  });

  afterEach(() => rm(path.dirname(filePath), { recursive: true }));

  it('accepts a byte order mark', async () => {
    await writeFile(filePath, `\uFEFF${JSON.stringify(plan)}`);

    expect((await readExportFile(filePath)).plan.profile.legalName).toBe('Elena Sofía Moreno');
  });

  it('rejects a file that is not UTF-8', async () => {
    await writeFile(filePath, JSON.stringify(plan), 'latin1');

    await expect(readExportFile(filePath)).rejects.toThrow('not valid for encoding utf-8');
  });

  it('reports invalid JSON in one line that names the file', async () => {
    await writeFile(filePath, 'name\nElena\n');

    await expect(readExportFile(filePath)).rejects.toThrow(/^Cannot read .*plan\.json: .*JSON$/);
  });
});
