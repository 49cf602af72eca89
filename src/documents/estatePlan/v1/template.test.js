import floridaPlan from '../../../../dev/plans/blended-florida.json';
import coloradoPlan from '../../../../dev/plans/family-colorado.json';
import newYorkPlan from '../../../../dev/plans/partners-new-york.json';
import { buildAsset, buildPlan } from '../../../../test/builders';
import { renderDocumentText } from '../../../../test/documentText';
import {
  deletePerson,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../../../test/planEdits';
import { STATE_NAMES } from '../../../constants/regions';

function renderText(plan) {
  return renderDocumentText('estate_plan', plan).estate_plan;
}

it.each(Object.entries(STATE_NAMES))('renders without a gap in %s', (region, stateName) => {
  const text = renderText(updateProfile(coloradoPlan, { region }));

  expect(text).toContain(`Residence\n${stateName}`);
  expect(text).not.toMatch(/undefined|null|false|NaN/);
});

it('says that an empty plan lists no one and nothing', () => {
  expect(renderText(buildPlan())).toContain(
    'People\nI have listed no one.\nAssets, and how each passes\nI have listed no assets.',
  );
});

it('mentions no US agency or state law outside the 50 states and DC', () => {
  expect(renderText(updateProfile(coloradoPlan, { region: 'OTHER' }))).not.toMatch(
    /Social Security|IRS|state law/,
  );
});

it('prints names with diacritics and markup unchanged', () => {
  expect(renderText(newYorkPlan)).toMatch(/Ștefan O'Brien-Nguyễn.*A & B <Trust>/s);
});

it('lists the executor first', () => {
  expect(renderText(coloradoPlan)).toContain('People\nDavid Moreno\nMy spouse');
});

it('omits a person’s private notes', () => {
  expect(renderText(updatePerson(coloradoPlan, 'ana', { notes: 'Bad with money' }))).not.toContain(
    'Bad with money',
  );
});

describe('values', () => {
  it('totals each currency on its own', () => {
    const assets = [
      buildAsset({ id: 'a', estValue: '1000.50' }),
      buildAsset({ id: 'b', estValue: '200000.00', currency: 'EUR' }),
      buildAsset({ id: 'c', estValue: '2000.00' }),
      buildAsset({ id: 'd', estValue: '500000.00', currency: 'JPY' }),
      buildAsset({ id: 'e' }),
    ];

    expect(renderText({ ...coloradoPlan, assets })).toContain(
      'at $3,000.50, €200,000 and ¥500,000, before debts, not counting assets without an estimate.',
    );
  });

  it('prints no estimate unless the planner asked for values', () => {
    expect(
      renderText(updateAnswers(coloradoPlan, 'estate_plan', { includeValues: false })),
    ).not.toMatch(/520,000|742,500/);
  });
});

describe('how an asset passes', () => {
  it('sends the unassigned part of a gift to the residue', () => {
    expect(renderText(coloradoPlan)).toContain(
      'Goes to: Leo Moreno, 31%; Mia Moreno, 31%. The other 38% passes with the rest of my estate.',
    );
  });

  it('calls an assignment that the will does not make a wish', () => {
    expect(renderText(updateAnswers(coloradoPlan, 'will', { bequestAssetIds: [] }))).toContain(
      'My wish, which is not binding: Ana Ruiz, 100%.',
    );
  });

  it('drops the share of a deleted person', () => {
    expect(renderText(deletePerson(coloradoPlan, 'ana'))).toMatch(
      /Subaru Outback\n.*\n.*\nI have not assigned it to anyone\./,
    );
  });

  it('sets a protected Florida homestead apart', () => {
    expect(renderText(floridaPlan)).toMatch(
      /Protected by Florida’s homestead law\n.*\nHome on Palm Court/,
    );
  });

  it.each([
    ['beneficiary_designation', /Paid to a named beneficiary\n.*\nRoth IRA/],
    ['joint_ownership', /Owned jointly\n.*\nRoth IRA/],
    ['trust', /Held in a trust\n.*\nRoth IRA/],
  ])('lists an asset that passes by %s outside the will', (transferMethod, expectedPattern) => {
    expect(renderText(updateAsset(coloradoPlan, 'ira', { transferMethod }))).toMatch(
      expectedPattern,
    );
  });
});

it('keeps the released wording', () => {
  expect(renderText(coloradoPlan)).toMatchSnapshot();
});
