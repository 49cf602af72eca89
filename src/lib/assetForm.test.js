import { buildAsset } from '../../test/builders';
import { assetSchema, getAssetFormValues } from './assetForm';

function parseForm(values) {
  return assetSchema.safeParse({ ...getAssetFormValues(buildAsset()), ...values });
}

it.each([
  ['$1,250,000', '1250000.00'],
  ['1 250 000', '1250000.00'],
  ['1.250.000,00', '1250000.00'],
  ['1250,5', '1250.50'],
  ['', null],
])('stores the value "%s" as %j', (estValue, expectedValue) => {
  expect(parseForm({ estValue }).data.estValue).toBe(expectedValue);
});

it('rejects an ambiguous value', () => {
  expect(parseForm({ estValue: '1.250' }).error.issues).toMatchObject([
    { path: ['estValue'], message: 'amountAmbiguous' },
  ]);
});

it('requires a name and a type for a new asset', () => {
  expect(assetSchema.safeParse(getAssetFormValues()).error.issues).toMatchObject([
    { path: ['name'], message: 'nameRequired' },
    { path: ['type'], message: 'choiceRequired' },
  ]);
});

it('clears isPrimaryHome for an asset that is not real estate', () => {
  expect(parseForm({ type: 'vehicle', isPrimaryHome: true }).data.isPrimaryHome).toBe(false);
});

it.each(['0.00', '1250.00', '999999999999.99'])('keeps the unedited value %s', (estValue) => {
  const values = getAssetFormValues(buildAsset({ estValue, currency: 'CAD' }));

  expect(assetSchema.parse(values).estValue).toBe(estValue);
});
