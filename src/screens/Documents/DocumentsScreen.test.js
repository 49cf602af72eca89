import { act, screen } from '@testing-library/react-native';

import familyPlan from '../../../dev/plans/family-colorado.json';
import { buildPlan, buildProfile } from '../../../test/builders';
import {
  deletePerson,
  updateAnswers,
  updateAsset,
  updateDocument,
  updateProfile,
} from '../../../test/planEdits';
import { fillField, navigateTo, pressButton } from '../../../test/renderApp';
import {
  getViewer,
  openDocuments,
  openWill,
  readyPlan,
  renameCar,
} from '../../../test/renderDocuments';
import { navigationRef } from '../../navigation/navigationRef';

const getButton = (name) => screen.getByRole('button', { name });

describe('Documents', () => {
  it('shows a free will and three locked types on a new account', async () => {
    await openDocuments(buildPlan());

    expect(getButton(/^Last Will and Testament, Not started, Free/)).toBeOnTheScreen();
    expect(screen.getAllByText('Locked for purchase')).toHaveLength(3);
  });

  it('shows the step at which a draft resumes', async () => {
    await openDocuments(updateDocument(familyPlan, 'will', { currentStepId: 'family' }));

    expect(getButton(/^Last Will and Testament, Draft, Free, Step 1 of/)).toBeOnTheScreen();
  });

  it('shows a ready will as Outdated after an asset that it names is renamed', async () => {
    await openDocuments(readyPlan);
    expect(getButton(/^Last Will and Testament, Ready.*Generated Jan 6, 2027/)).toBeOnTheScreen();

    await navigateTo('AssetEdit', { assetId: 'car' });
    await fillField('Name', 'Blue wagon');
    await pressButton('Save');

    expect(await screen.findByText('Outdated')).toBeOnTheScreen();
    expect(screen.getByText('“Subaru Outback” is now “Blue wagon”.')).toBeOnTheScreen();
  });

  it('regenerates an outdated will and opens Preview', async () => {
    const { services } = await openDocuments(renameCar(readyPlan));

    await pressButton(/Regenerate/);

    expect(services.print.printedHtml.join('')).toContain('Blue wagon');
    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(getViewer()).toBeOnTheScreen();
  });

  it('opens Review when a check blocks regeneration', async () => {
    await openDocuments(deletePerson(readyPlan, 'carmen'));

    await pressButton(/Regenerate/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Wizard',
      params: { type: 'will', stepId: 'review' },
    });
  });

  it('says why a will is unavailable in region OTHER', async () => {
    await openWill(buildPlan({ profile: buildProfile({ region: 'OTHER' }) }));

    expect(screen.getByRole('heading', { name: 'Not available where you live' })).toBeOnTheScreen();
  });

  it('marks a power whose state prescribes its wording', async () => {
    await openDocuments(updateProfile(familyPlan, { region: 'TX' }));

    expect(getButton(/^Health Care Power of Attorney.*Official form guide/)).toBeOnTheScreen();
  });
});

describe('Preview', () => {
  const expectedFile = {
    fileName: 'Last Will and Testament - Elena Sofía Moreno - 2027-01-06.pdf',
    mimeType: 'application/pdf',
    bytes: expect.any(Uint8Array),
  };

  it('shows the current page', async () => {
    await openWill(readyPlan);

    act(() => getViewer().props.onLoad(7));
    act(() => getViewer().props.onPageChange(2));

    expect(screen.getByText('Page 2 of 7')).toBeOnTheScreen();
  });

  it('zooms with a button', async () => {
    await openWill(readyPlan);

    await pressButton('Zoom in');

    expect(getViewer()).toHaveProp('scale', 2);
  });

  it('downloads the PDF under a readable name', async () => {
    const { services } = await openWill(readyPlan);

    await pressButton('Download');

    expect(services.files.saveFile).toHaveBeenCalledWith(expectedFile);
    expect(screen.getByText('Saved to your files')).toBeOnTheScreen();
  });

  it('announces nothing when the download is cancelled', async () => {
    const { services } = await openWill(readyPlan);
    services.files.saveFile.mockResolvedValue('cancelled');

    await pressButton('Download');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shares the PDF', async () => {
    const { services } = await openWill(readyPlan);

    await pressButton('Share');

    expect(services.files.shareFile).toHaveBeenCalledWith(expectedFile);
  });

  it('prints a copy under the readable name', async () => {
    const { services } = await openWill(readyPlan);

    await pressButton('Print');

    expect(services.print.printPdf).toHaveBeenCalledWith(`file:///cache/${expectedFile.fileName}`);
  });

  it('opens Review from Edit answers', async () => {
    await openWill(readyPlan);

    await pressButton('Edit answers');

    expect(screen.getByRole('heading', { name: 'Here’s what it says' })).toBeOnTheScreen();
  });

  it('says what to do when printing fails', async () => {
    const { services } = await openWill(readyPlan);
    services.print.printPdf.mockRejectedValue(new Error('No print service'));

    await pressButton('Print');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'We couldn’t print it. Try again, or download it instead.',
    );
  });

  it('shows the pages again on Retry after the viewer fails', async () => {
    await openWill(readyPlan);
    act(() => getViewer().props.onError(new Error('Load pdf failed')));
    expect(getButton('Download')).toBeDisabled();

    await pressButton('Retry');

    expect(getViewer()).toBeOnTheScreen();
  });

  it('shows a failure for a missing PDF of an unknown template version', async () => {
    await openWill(updateDocument(readyPlan, 'will', { templateVersion: '99' }));

    expect(screen.getByText('This PDF didn’t open')).toBeOnTheScreen();
  });

  it('says that a ready document lacks an unfinished change', async () => {
    const gifts = { cashGifts: [{ beneficiaryId: 'ana', amount: '' }] };

    await openWill(updateAnswers(readyPlan, 'will', { drafts: { gifts } }));

    expect(getButton('Gifts: a change isn’t finished')).toBeOnTheScreen();
  });

  it('lists every change of an outdated document', async () => {
    const renamedPlan = updateAsset(renameCar(readyPlan), 'savings', { name: 'Rainy day fund' });
    await openWill(updateProfile(renamedPlan, { legalName: 'Elena Ruiz' }));

    await pressButton(/3 changes/);

    expect(screen.getAllByText(/is now/).map(({ children }) => children[0])).toEqual([
      '“Elena Sofía Moreno” is now “Elena Ruiz”.',
      '“Subaru Outback” is now “Blue wagon”.',
      '“Savings” is now “Rainy day fund”.',
    ]);
  });
});
