import { screen } from '@testing-library/react-native';

import familyPlan from '../../../dev/plans/family-colorado.json';
import { markGenerated } from '../../../test/generatedPlans';
import { fillField, pressButton, selectDate } from '../../../test/renderApp';
import {
  getViewer,
  openDocuments,
  openWill,
  readyPlan,
  renameCar,
  signedPlan,
} from '../../../test/renderDocuments';

async function openChecklist() {
  const context = await openWill(readyPlan);
  await pressButton(/In Colorado: sign with two witnesses/);
  return context;
}

it('names the people who must not witness', async () => {
  await openChecklist();

  expect(screen.getByText('David Moreno')).toBeOnTheScreen();
});

it('records a signed copy with its date and location', async () => {
  const { listServerRecords } = await openChecklist();

  await pressButton('I’ve signed it');
  await selectDate('Date you signed', '2027-01-08');
  await fillField('Where is the original kept?', ' Desk drawer ');
  await pressButton('Save');

  expect(await screen.findByText('Signed and up to date')).toBeOnTheScreen();
  expect(listServerRecords('signed_copy')).toMatchObject([
    { signedOn: '2027-01-08', originalLocation: 'Desk drawer', pdfFileKey: 'will-pdf-0' },
  ]);
});

it('removes a signed copy after confirmation', async () => {
  const { listServerRecords } = await openWill(signedPlan);
  await pressButton(/Signed Jan 7, 2027/);

  await pressButton(/^Edit details/);
  await pressButton('Remove signed copy');
  await pressButton('Remove');

  expect(listServerRecords('signed_copy')).toEqual([]);
});

it('says after regeneration that the signed paper governs', async () => {
  await openDocuments(renameCar(signedPlan));

  await pressButton(/Regenerate/);

  expect(
    screen.getByText('Until then, the paper you signed on Jan 7, 2027 stays in force.'),
  ).toBeOnTheScreen();
});

it('opens the signed PDF after regeneration', async () => {
  const { account } = await openDocuments(markGenerated(renameCar(signedPlan), 'will'));
  account.files.set('will-pdf-0', Uint8Array.of(1));

  await pressButton(/stays in force/);
  await pressButton('Open copy signed Jan 7, 2027');

  expect(getViewer().props.uri).toMatch(/\/will-pdf-0\.pdf$/);
});

it('offers no signing for the estate plan', async () => {
  await openDocuments(markGenerated(familyPlan, 'estate_plan'));

  await pressButton(/^Estate Plan/);
  await pressButton(/Keep it with your will/);

  expect(screen.getByText('What to do with your estate plan')).toBeOnTheScreen();
  expect(screen.queryByText('I’ve signed it')).toBeNull();
});
