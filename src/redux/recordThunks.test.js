import familyPlan from '../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../test/builders';
import { markGenerated, markSigned } from '../../test/generatedPlans';
import { TEST_TIME } from '../../test/memoryServices';
import { createStoreDevice } from '../../test/storeDevice';
import { saveRecord } from './recordThunks';

jest.useFakeTimers();

const [signedCopy] = markSigned(markGenerated(familyPlan, 'will'), 'will').signedCopies;

describe.each([
  ['asset', 500, 'assets', buildAsset()],
  ['beneficiary', 250, 'beneficiaries', buildBeneficiary()],
  ['signed_copy', 500, 'signedCopies', signedCopy],
])('the %s limit of %d', (type, maxCount, planField, record) => {
  async function saveToPlan(recordCount, id) {
    const records = Array.from({ length: recordCount }, (_, index) => ({
      ...record,
      id: `stored-${index}`,
    }));
    const { runThunk } = await createStoreDevice(buildPlan({ [planField]: records }));
    return runThunk(saveRecord(type, { ...record, id }));
  }

  it('accepts the last record', async () => {
    expect(await saveToPlan(maxCount - 1, 'new')).toBe('new');
  });

  it('refuses one more', async () => {
    await expect(saveToPlan(maxCount, 'new')).rejects.toMatchObject({
      code: `${type}_limit_reached`,
    });
  });

  it('accepts an edit', async () => {
    expect(await saveToPlan(maxCount, 'stored-0')).toBe('stored-0');
  });
});

describe('the size limit', () => {
  // "é" takes two bytes, so a count of characters would be one too low.
  async function saveWithBodySize(byteCount) {
    const buildData = (text) => ({ type: 'will', status: 'draft', answers: { text } });
    const minBody = JSON.stringify({ updatedAt: TEST_TIME, data: buildData('é') });
    const data = buildData(`é${'a'.repeat(byteCount - Buffer.byteLength(minBody))}`);
    const { runThunk } = await createStoreDevice(buildPlan());
    return runThunk(saveRecord('document', { ...data, id: 'will' }));
  }

  it('accepts a request body of 1,000,000 bytes', async () => {
    expect(await saveWithBodySize(1_000_000)).toBe('will');
  });

  it('refuses a request body of 1,000,001 bytes', async () => {
    await expect(saveWithBodySize(1_000_001)).rejects.toMatchObject({ code: 'payload_too_large' });
  });
});
