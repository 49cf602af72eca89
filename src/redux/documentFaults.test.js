import familyPlan from '../../dev/plans/family-colorado.json';
import { buildPlan } from '../../test/builders';
import { markGenerated, markSigned } from '../../test/generatedPlans';
import { createStoreDevice } from '../../test/storeDevice';
import { selectDocument, selectDocumentStatus } from './documentSelectors';
import { generateDocument, loadDocumentPdf, saveAnswers } from './documentThunks';
import { requestSync } from './sessionThunks';

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const readyPlan = markGenerated(familyPlan, 'will');
const signedPlan = markSigned(readyPlan, 'will');

async function regenerateWill({ runThunk, runSelector }) {
  await runThunk(saveAnswers('will', { answers: { funeralWishes: 'Burial' } }));
  await runThunk(generateDocument('will'));
  return runSelector(selectDocument, 'will').pdfFileKey;
}

describe('an offline device, after another device saved a newer answer', () => {
  async function saveAndReconnect(plan, ...changes) {
    const { account, server, services, runThunk, runSelector } = await createStoreDevice(plan);
    const { id, ...will } = familyPlan.documents[0];
    server.isReachable = false;
    account.records.writeRecord({
      type: 'document',
      id,
      updatedAt: new Date(services.clock.advanceTime(MINUTE_MS)).toISOString(),
      data: { ...will, answers: { ...will.answers, funeralWishes: 'Remote' } },
    });
    services.clock.advanceTime(MINUTE_MS);
    for (const change of changes) await runThunk(saveAnswers('will', change));
    server.isReachable = true;
    await runThunk(requestSync());
    return runSelector(selectDocument, 'will').answers.funeralWishes;
  }

  it.each([
    ['goes back a step', familyPlan, undefined],
    ['submits a step unchanged', familyPlan, { drafts: undefined }],
    ['moves a step in a new draft', buildPlan(), undefined],
  ])('keeps that answer when it %s', async (title, plan, answers) => {
    expect(await saveAndReconnect(plan, { answers, currentStepId: 'gifts' })).toBe('Remote');
  });

  it('keeps its own later answer when it then moves a step', async () => {
    const changes = [{ answers: { funeralWishes: 'Local' } }, { currentStepId: 'gifts' }];

    expect(await saveAndReconnect(familyPlan, ...changes)).toBe('Local');
  });
});

describe('the PDFs on the device', () => {
  it('exclude one that was replaced', async () => {
    const device = await createStoreDevice(familyPlan);
    await device.runThunk(generateDocument('will'));

    const key = await regenerateWill(device);

    expect([...device.pdfsByKey.keys()]).toEqual([key]);
  });

  it("include a signed copy's after the document is regenerated", async () => {
    const device = await createStoreDevice(signedPlan);
    device.pdfsByKey.set('will-pdf-0', Uint8Array.of(1));

    const key = await regenerateWill(device);

    expect([...device.pdfsByKey.keys()]).toEqual(['will-pdf-0', key]);
  });
});

describe('generateDocument with full storage', () => {
  it('is refused with the storage_failed code', async () => {
    const { fillStorage, runThunk } = await createStoreDevice(familyPlan);
    fillStorage();

    await expect(runThunk(generateDocument('will'))).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  it('leaves one PDF and a ready document after a retry', async () => {
    const { fillStorage, pdfsByKey, runSelector, runThunk } = await createStoreDevice(familyPlan);
    const freeStorage = fillStorage();
    await Promise.allSettled([runThunk(generateDocument('will'))]);
    freeStorage();

    await runThunk(generateDocument('will'));

    expect([pdfsByKey.size, runSelector(selectDocumentStatus, 'will')]).toEqual([1, 'ready']);
  });
});

describe('the limit of 500 PDFs', () => {
  async function generateWithPdfCount(pdfCount) {
    const signedCopies = Array.from({ length: pdfCount }, (_, index) => ({
      ...signedPlan.signedCopies[0],
      id: `copy-${index}`,
      pdfFileKey: `pdf-${index}`,
    }));
    const { runThunk, runSelector } = await createStoreDevice({ ...familyPlan, signedCopies });
    await runThunk(generateDocument('will'));
    return runSelector(selectDocumentStatus, 'will');
  }

  it('accepts the last PDF', async () => {
    expect(await generateWithPdfCount(499)).toBe('ready');
  });

  it('refuses one more', async () => {
    await expect(generateWithPdfCount(500)).rejects.toMatchObject({ code: 'file_limit_reached' });
  });
});

it('refuses a PDF of 10,000,001 bytes', async () => {
  const { runThunk } = await createStoreDevice(familyPlan);

  const save = runThunk((dispatch, getState, { syncSession }) =>
    syncSession.savePdf('will', new Uint8Array(10_000_001)),
  );

  await expect(save).rejects.toMatchObject({ code: 'payload_too_large' });
});

it('renders a PDF again when its file cannot be read', async () => {
  const { pdfsByKey, runThunk } = await createStoreDevice(readyPlan);
  pdfsByKey.set('will-pdf-0', Uint8Array.of(1));
  jest.spyOn(pdfsByKey, 'get').mockImplementation(() => {
    throw new Error('I/O error');
  });

  const { uri } = await runThunk(loadDocumentPdf(readyPlan.documents[0]));

  expect(uri).toMatch(/^file:\/\/\/cache\//);
});
