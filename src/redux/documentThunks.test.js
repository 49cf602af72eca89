import blockedPlan from '../../dev/plans/blocked-no-residue.json';
import familyPlan from '../../dev/plans/family-colorado.json';
import { buildPlan } from '../../test/builders';
import { markGenerated, markSigned } from '../../test/generatedPlans';
import { createStoreDevice } from '../../test/storeDevice';
import {
  selectDocument,
  selectDocumentChanges,
  selectDocumentStatus,
  selectFindings,
  selectIsDocumentSigned,
  selectLatestSignedCopy,
} from './documentSelectors';
import { generateDocument, loadDocumentPdf, saveAnswers } from './documentThunks';
import { endSession, requestSync } from './sessionThunks';

jest.useFakeTimers();

const readyPlan = markGenerated(familyPlan, 'will');
const saveWishes = (funeralWishes) => saveAnswers('will', { answers: { funeralWishes } });

describe('saveAnswers', () => {
  it('keeps every answer of concurrent calls in a new draft', async () => {
    const { runThunk, runSelector } = await createStoreDevice(buildPlan());

    await runThunk((dispatch) =>
      Promise.all([
        dispatch(saveAnswers('will', { answers: { executorId: 'ana' }, currentStepId: 'gifts' })),
        dispatch(saveWishes('Burial')),
      ]),
    );

    expect(runSelector(selectDocument, 'will')).toEqual({
      id: 'will',
      type: 'will',
      status: 'draft',
      templateVersion: '1',
      answers: { executorId: 'ana', funeralWishes: 'Burial' },
      currentStepId: 'gifts',
    });
  });

  it('outdates a ready document by derivation alone', async () => {
    const { runThunk, runSelector } = await createStoreDevice(readyPlan);

    await runThunk(saveWishes('Burial'));

    expect(runSelector(selectDocument, 'will').status).toBe('ready');
    expect(runSelector(selectDocumentStatus, 'will')).toBe('outdated');
    expect(runSelector(selectDocumentChanges, 'will')).toEqual([
      { textKey: 'changes:will.funeralWishes', params: {} },
    ]);
  });
});

describe('generateDocument', () => {
  it('uploads the PDF under the key of the ready record', async () => {
    const { account, runThunk, runSelector } = await createStoreDevice(familyPlan);

    await runThunk(generateDocument('will'));

    expect(runSelector(selectDocumentStatus, 'will')).toBe('ready');
    expect([...account.files.keys()]).toEqual([runSelector(selectDocument, 'will').pdfFileKey]);
  });

  it('prints an answer whose save is still in progress', async () => {
    const { services, runThunk } = await createStoreDevice(familyPlan);

    await runThunk((dispatch) =>
      Promise.all([dispatch(saveWishes('Burial at sea')), dispatch(generateDocument('will'))]),
    );

    expect(services.print.printedHtml.join('')).toContain('Burial at sea');
  });

  it('keeps the PDF of a document that is current', async () => {
    const { runThunk, runSelector } = await createStoreDevice(readyPlan);

    await runThunk(generateDocument('will'));

    expect(runSelector(selectDocument, 'will').pdfFileKey).toBe('will-pdf-0');
  });

  it.each([
    ['document_blocked', blockedPlan, 'will'],
    ['document_locked', familyPlan, 'poa_financial'],
  ])('refuses with %s before printing', async (code, plan, type) => {
    const { services, runThunk } = await createStoreDevice(plan);

    await expect(runThunk(generateDocument(type))).rejects.toMatchObject({ code });
    expect(services.print.printedHtml).toEqual([]);
  });

  it('refuses a record over the size limit before printing', async () => {
    const { services, runThunk } = await createStoreDevice(familyPlan);
    await runThunk(saveWishes('Burial. '.repeat(70_000)));

    await expect(runThunk(generateDocument('will'))).rejects.toMatchObject({
      code: 'payload_too_large',
    });
    expect(services.print.printedHtml).toEqual([]);
  });

  it('leaves a draft when printing fails', async () => {
    const { services, runThunk, runSelector } = await createStoreDevice(familyPlan);
    jest.spyOn(services.print, 'printHtml').mockRejectedValue(new Error('Web view crashed'));

    await expect(runThunk(generateDocument('will'))).rejects.toMatchObject({ code: 'pdf_failed' });
    expect(runSelector(selectDocumentStatus, 'will')).toBe('draft');
  });

  it('stores nothing when the session ends during printing', async () => {
    const { account, services, runThunk } = await createStoreDevice(familyPlan);
    const { printHtml } = services.print;

    const generation = runThunk((dispatch) => {
      services.print.printHtml = async (html) => {
        await dispatch(endSession({ shouldDeleteData: true }));
        return printHtml(html);
      };
      return dispatch(generateDocument('will'));
    });

    await expect(generation).rejects.toMatchObject({ code: 'unauthorized' });
    expect(services.openPdfDirectory(account.user.id).filesByKey.size).toBe(0);
  });
});

describe('loadDocumentPdf', () => {
  const loadWill = () => loadDocumentPdf(readyPlan.documents[0]);

  it('downloads a PDF that this device lacks', async () => {
    const { account, runThunk } = await createStoreDevice(readyPlan);
    account.files.set('will-pdf-0', Uint8Array.of(1, 2, 3));

    expect((await runThunk(loadWill())).bytes).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('renders the snapshot, not the current answers, when offline', async () => {
    const { server, services, runThunk } = await createStoreDevice(readyPlan);
    server.isReachable = false;
    await runThunk(saveWishes('Burial at sea'));

    await runThunk(loadWill());

    expect(services.print.printedHtml.join('')).toContain('Cremation, and a small gathering.');
  });

  it('never uploads a PDF that it rendered again', async () => {
    const { account, runThunk } = await createStoreDevice(readyPlan);

    await runThunk(loadWill());
    await runThunk(requestSync());

    expect(account.files.size).toBe(0);
  });

  it('leaves no temporary file after sign-out', async () => {
    const { services, runThunk } = await createStoreDevice(readyPlan);
    await runThunk(loadWill());
    expect(services.files.temporaryFilesByName.size).toBe(1);

    await runThunk(endSession({ shouldDeleteData: true }));

    expect(services.files.temporaryFilesByName.size).toBe(0);
  });
});

describe('a signed document', () => {
  async function regenerateSignedWill() {
    const device = await createStoreDevice(markSigned(readyPlan, 'will'));
    await device.runThunk(saveWishes('Burial'));
    await device.runThunk(generateDocument('will'));
    return device;
  }

  it('is unsigned after regeneration and keeps its signed copy', async () => {
    const { runSelector } = await regenerateSignedWill();

    expect(runSelector(selectIsDocumentSigned, 'will')).toBe(false);
    expect(runSelector(selectLatestSignedCopy, 'will')).toMatchObject({
      pdfFileKey: 'will-pdf-0',
      inputSnapshot: { funeralWishes: 'Cremation, and a small gathering.' },
    });
  });

  it('is signed again when regenerated with the signed text', async () => {
    const { runThunk, runSelector } = await regenerateSignedWill();

    await runThunk(saveWishes('Cremation, and a small gathering.'));
    await runThunk(generateDocument('will'));

    expect(runSelector(selectIsDocumentSigned, 'will')).toBe(true);
  });
});

it('memoizes the findings of each type separately', async () => {
  const { runThunk, runSelector } = await createStoreDevice(familyPlan);
  const findings = runSelector(selectFindings, 'will');

  runSelector(selectFindings, 'poa_financial');
  await runThunk(requestSync());

  expect(runSelector(selectFindings, 'will')).toBe(findings);
});
