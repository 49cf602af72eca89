import { screen } from '@testing-library/react-native';

import family from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary, buildPlan, buildProfile } from '../../../test/builders';
import { convertHtmlToText } from '../../../test/documentText';
import { buildShares, updateAnswers, updateProfile } from '../../../test/planEdits';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  selectDate,
} from '../../../test/renderApp';
import { chooseAnswer, expectHeading, pressNext, renderWizard } from '../../../test/renderWizard';

const newMarriedPlan = buildPlan({ profile: buildProfile({ maritalStatus: 'married' }) });

async function addPerson(buttonName, fullName, { dob, relationship } = {}) {
  await pressButton(buttonName);
  await fillField('Full name', fullName);
  if (relationship) await chooseAnswer(relationship);
  if (dob) await selectDate('Date of birth', dob);
  await pressButton('Save');
}

it('takes a planner with no purchases from the first step to Share and Download', async () => {
  const { services } = await renderWizard('will', newMarriedPlan);

  await addPerson('Add your spouse', 'David Moreno');
  await addPerson('Add a child', 'Mia Moreno', { dob: '2017-03-21' });
  await pressNext(3);
  expectHeading('Who should raise Mia if you can’t?');
  await addPerson('Someone else', 'Ana Ruiz', { relationship: 'Sibling' });
  await pressNext();
  await chooseAnswer('No backup');
  await pressNext(2);
  await chooseAnswer('Ana Ruiz');
  await pressNext();
  await fillField('Funeral wishes (optional)', 'A small gathering.');
  await pressNext();
  await pressButton('Create my will');
  await flushUpdates();
  await pressButton('Share');
  await pressButton('Download');

  const text = services.print.printedHtml.map(convertHtmlToText).join('\n');
  const pdfFile = expect.objectContaining({ mimeType: 'application/pdf' });
  expect(text).toContain('I am married to David Moreno');
  expect(text).toContain('Ana Ruiz (my sibling) as guardian');
  expect(text).toContain('A small gathering.');
  expect(services.files.shareFile).toHaveBeenCalledWith(pdfFile);
  expect(services.files.saveFile).toHaveBeenCalledWith(pdfFile);
});

describe('Family', () => {
  it('asks a married planner for the spouse until one is added', async () => {
    await renderWizard('will', newMarriedPlan);

    await pressNext();
    expect(screen.getByText(/^Add your spouse first/)).toBeOnTheScreen();

    await addPerson('Add your spouse', 'David Moreno');
    expect(screen.queryByText(/^Add your spouse first/)).toBeNull();
  });

  it('adds a child who has died without a date of birth', async () => {
    const { listServerRecords } = await renderWizard('will', buildPlan());

    await addPerson(/Has a child of yours died\?/, 'Tom Moreno');

    expect(listServerRecords('beneficiary')).toMatchObject([
      { fullName: 'Tom Moreno', relationship: 'child', isDeceased: true },
    ]);
  });

  it('deletes someone who was added by mistake', async () => {
    await renderWizard('will', family);

    await pressButton('Delete Leo Moreno');
    await pressButton('Delete');

    expect(screen.queryByText('Leo Moreno')).toBeNull();
  });

  it('turns a child into a stepchild', async () => {
    await renderWizard('will', family);

    await pressButton('Edit Mia Moreno');
    await chooseAnswer('Stepchild');
    await pressButton('Save');

    expect(screen.getByText('Stepchild · age 9')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it("explains a role in the state's own term", async () => {
    await renderWizard('will', updateProfile(family, { region: 'LA' }), 'guardian');

    await pressButton('What does a tutor do?');

    expect(screen.getByText(/^A tutor takes a parent’s place/)).toBeOnTheScreen();
  });

  it('finds a candidate beyond the first cards in the picker', async () => {
    const beneficiaries = Array.from({ length: 8 }, (_, index) =>
      buildBeneficiary({ id: `friend-${index}`, fullName: `Friend ${index}` }),
    );
    await renderWizard('will', buildPlan({ beneficiaries }), 'executor');

    await pressButton('Someone else');
    await pressButton(/Friend 7/);

    expect(screen.getByRole('radio', { name: /Friend 7/ })).toBeChecked();
  });

  it('saves a custom split', async () => {
    const { getAnswers } = await renderWizard('will', family, 'residue');

    await chooseAnswer('A split of my own');
    await pressButton('Add a person or charity');
    await pressButton(/Valley Food Bank/);
    await fillField('Share for David Moreno', '90');
    await fillField('Share for Valley Food Bank', '10%');
    await pressNext();

    expect(getAnswers().residuaryShares).toEqual(
      buildShares({ david: '90.00', 'food-bank': '10.00' }),
    );
  });

  it('comes back from adding an asset with that asset chosen', async () => {
    await renderWizard('will', family, 'gifts');

    await pressButton('Add an asset');
    await fillField('Name', 'Piano');
    await chooseAnswer('Personal item');
    await pressButton('Add a person or charity');
    await pressButton(/Ana Ruiz/);
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /Piano/ })).toBeChecked();
  });

  it('names the cause when a cash gift is ambiguous', async () => {
    await renderWizard('will', family, 'gifts');

    await pressButton('Add a cash gift');
    await pressButton(/Ana Ruiz/);
    await fillField('Amount for Ana Ruiz', '1.250');
    await pressNext();

    expect(screen.getByText(/^The dot could mean thousands or cents/)).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it('states each outcome with the family’s names', async () => {
    await renderWizard('will', family, 'review');

    for (const text of [
      'David 50%, Mia 25%, Leo 25%',
      'Valley Food Bank gets $2,500',
      'David gets everything else',
      'Ana raises Mia and Leo',
      'Carmen, if Ana can’t.',
      'David is your personal representative',
      'Your Roth IRA skips this will',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('returns from an optional step with its outcome', async () => {
    await renderWizard('will', family, 'review');

    await pressButton(/^Pets/);
    await chooseAnswer('Ana Ruiz');
    await fillField('Money for their care (optional)', '1500');
    await pressNext();

    expect(screen.getByText('With $1,500 for their care.')).toBeOnTheScreen();
  });

  it('creates no will until an omitted child is addressed', async () => {
    const contingentShares = buildShares({ mia: '100.00' });
    const plan = updateAnswers(family, 'will', { contingentShares, bequestAssetIds: [] });
    await renderWizard('will', plan, 'review');
    expect(screen.getByRole('button', { name: 'Create my will' })).toBeDisabled();

    await pressButton(/Leo isn’t in your will/);
    await pressControl('checkbox', /Leo Moreno/);
    await pressNext();

    expect(screen.getByText('Leo is left out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create my will' })).toBeEnabled();
  });

  it('is busy while the PDF is made', async () => {
    const { services } = await renderWizard('will', family, 'review');
    jest.spyOn(services.print, 'printHtml').mockReturnValue(new Promise(() => {}));

    await pressButton('Create my will');

    expect(screen.getByRole('button', { name: 'Creating…' })).toBeBusy();
  });

  it('offers Retry when the PDF fails', async () => {
    const { services } = await renderWizard('will', family, 'review');
    jest.spyOn(services.print, 'printHtml').mockRejectedValueOnce(new Error('Print failed'));

    await pressButton('Create my will');
    await pressButton('Retry');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });
});

it('says why a will is unavailable outside the US', async () => {
  await renderWizard('will', updateProfile(family, { region: 'OTHER' }));

  expectHeading('Not available where you live');
});
