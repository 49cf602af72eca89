import { DOCUMENT_TYPES } from '../constants/records';
import { getNextStep } from './nextStep';

/** Returns a complete plan's progress, with `fields` and the per-type `documentFields` applied. */
function buildProgress(documentFields, fields) {
  const documents = DOCUMENT_TYPES.map((type) => [
    type,
    {
      type,
      status: 'ready',
      isAvailable: true,
      isLocked: false,
      isSigned: type !== 'estate_plan',
      ...documentFields[type],
    },
  ]);
  return {
    documents: Object.fromEntries(documents),
    assetCount: 1,
    arePurchasesAvailable: true,
    monitor: { state: 'active' },
    ...fields,
  };
}

const LOCKED_POA = { poa_healthcare: { status: 'not_started', isLocked: true } };

it.each([
  [
    'a due check-in before an unfinished will',
    { will: { status: 'draft' } },
    { monitor: { state: 'grace' } },
    'checkIn',
  ],
  [
    'an unfinished will before an outdated document',
    { will: { status: 'draft' }, estate_plan: { status: 'outdated' } },
    {},
    'finishWill',
  ],
  [
    'an outdated document before an unsigned one',
    { will: { isSigned: false }, estate_plan: { status: 'outdated' } },
    {},
    'regenerate',
  ],
  ['an unsigned document before assets', { will: { isSigned: false } }, { assetCount: 0 }, 'sign'],
  ['assets before a power of attorney', LOCKED_POA, { assetCount: 0 }, 'addAssets'],
  ['a power of attorney before monitoring', LOCKED_POA, { monitor: null }, 'poa_healthcare'],
  [
    'monitoring when a power of attorney cannot be bought',
    LOCKED_POA,
    { monitor: null, arePurchasesAvailable: false },
    'monitoring',
  ],
  [
    'assets when the region has no will',
    { will: { status: 'not_started', isAvailable: false } },
    { assetCount: 0 },
    'addAssets',
  ],
  ['nothing more when every step is done', {}, {}, 'complete'],
])('suggests %s', (description, documentFields, fields, expected) => {
  expect(getNextStep(buildProgress(documentFields, fields)).name).toBe(expected);
});
