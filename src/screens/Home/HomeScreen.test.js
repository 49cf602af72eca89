import { screen } from '@testing-library/react-native';

import omittedChildPlan from '../../../dev/plans/blocked-omitted-child.json';
import familyPlan from '../../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import { markGenerated } from '../../../test/generatedPlans';
import { updateAsset, updateDocument, updateProfile } from '../../../test/planEdits';
import {
  createTestContext,
  deleteRemoteRecord,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { createUserStorage } from '../../sync/jsonStorage';

const readyPlan = markGenerated({ ...familyPlan, documents: [familyPlan.documents[0]] }, 'will');

describe('Home', () => {
  it('invites a new planner to start the will', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Start with your free will' })).toBeOnTheScreen();
  });

  it('marks each of the six parts as done or not done', async () => {
    await renderApp({ plan: readyPlan });

    const labels = screen
      .getAllByRole('button', { name: /done:/ })
      .map((card) => card.props.accessibilityLabel);
    expect(labels).toEqual([
      'Profile, done: Complete',
      'Assets, not done: 3 of 4 split',
      'Beneficiaries, done: 6 added',
      'Will, done: Ready',
      'POA, not done: Not started',
      'Monitoring, not done: Off',
    ]);
  });

  it('opens an incomplete asset from its warning', async () => {
    await renderApp({ plan: familyPlan });

    await pressButton(/Savings is 62% assigned/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AssetEdit',
      params: { assetId: 'savings' },
    });
  });

  it('says in words that an asset has no shares', async () => {
    await renderApp({ plan: buildPlan({ assets: [buildAsset()] }) });

    expect(screen.getByText('House isn’t assigned yet')).toBeOnTheScreen();
  });

  it('opens the wizard step that fixes a blocking finding', async () => {
    await renderApp({
      plan: updateDocument(omittedChildPlan, 'will', { currentStepId: 'review' }),
    });

    await pressButton(/Ray/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Wizard',
      params: { stepId: 'omissions' },
    });
  });

  it('regenerates an outdated will', async () => {
    const { listServerRecords } = await renderApp({
      plan: updateAsset(readyPlan, 'house', { name: 'Lake cabin' }),
    });

    await pressButton('Regenerate');

    expect(JSON.stringify(listServerRecords('document')[0].inputSnapshot)).toContain('Lake cabin');
  });

  it('shows a record that the server rejected, with the reason', async () => {
    const context = await createTestContext();
    const record = {
      type: 'asset',
      id: 'house',
      updatedAt: familyPlan.exportedAt,
      data: buildAsset({}, { unknown: '100.00' }),
      pending: true,
    };
    await createUserStorage(context.services.asyncStorage, context.account.user.id).writeValue(
      'record:asset:house',
      record,
    );

    await launchApp(context);

    expect(screen.getByRole('button', { name: /House didn’t sync/ })).toHaveTextContent(
      /Check who gets it/,
    );
  });
});

describe('Home outside the US', () => {
  beforeEach(() => {
    const plan = markGenerated(markGenerated(familyPlan, 'will'), 'poa_financial');
    return renderApp({ plan: updateProfile(plan, { region: 'OTHER' }) });
  });

  it('leaves the will and the POA out of the progress', () => {
    expect(screen.getByLabelText('2 of 4 parts done')).toBeOnTheScreen();
  });

  it('shows a finding that two documents share once', () => {
    expect(screen.getAllByText('Not available where you live')).toHaveLength(1);
  });

  it('does not offer to regenerate a document', () => {
    expect(screen.queryByText('Regenerate')).not.toBeOnTheScreen();
  });
});

describe('Who gets what', () => {
  async function openDistribution(plan) {
    await renderApp({ plan });
    await pressButton(/Who gets what/);
  }

  it("states a person's share in words", async () => {
    await openDistribution(familyPlan);

    expect(screen.getByText('50% of House on Alder Street')).toBeOnTheScreen();
  });

  it('marks an asset that passes outside the will', async () => {
    await openDistribution(familyPlan);

    expect(screen.getByText('Passes outside your will')).toBeOnTheScreen();
  });

  it('gives the residue to the contingent beneficiaries if the spouse dies first', async () => {
    await openDistribution(familyPlan);

    await pressControl('radio', 'David');

    expect(screen.getAllByText('50% of everything else')).toHaveLength(2);
  });

  it('resets the scenario when another device deletes its person', async () => {
    const context = await renderApp({ plan: familyPlan });
    await pressButton(/Who gets what/);
    await pressControl('radio', 'Ana');

    await deleteRemoteRecord(context, 'beneficiary', 'ana');

    expect(screen.getByRole('radio', { name: 'No one' })).toBeChecked();
  });

  it('shows an empty state without assets or a will', async () => {
    await openDistribution(buildPlan({ beneficiaries: [buildBeneficiary()] }));

    expect(screen.getByText('Nothing to divide yet')).toBeOnTheScreen();
  });

  it('uses full names in the legend for people who share a first name', async () => {
    const beneficiaries = [
      buildBeneficiary(),
      buildBeneficiary({ id: 'cole', fullName: 'Ana Cole' }),
    ];
    const assets = [buildAsset({ estValue: '300.00' }, { ana: '60.00', cole: '40.00' })];

    await openDistribution(buildPlan({ beneficiaries, assets }));

    expect(screen.getByText('Ana Cole 40%')).toBeOnTheScreen();
  });

  it('keeps the totals of two currencies apart', async () => {
    const assets = [
      buildAsset({ estValue: '300.00' }, { ana: '100.00' }),
      buildAsset({ id: 'flat', estValue: '200.00', currency: 'EUR' }, { ana: '100.00' }),
    ];

    await openDistribution(buildPlan({ beneficiaries: [buildBeneficiary()], assets }));

    expect(screen.getByText('About €200 and $300')).toBeOnTheScreen();
  });
});
