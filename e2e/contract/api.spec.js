import { expect, test } from '@playwright/test';

import { buildAsset, buildBeneficiary } from '../../test/builders';
import { createEmailAddress } from '../support/accounts';
import { SERVERS, signIn } from './servers';

const EARLIER = '2020-01-01T00:00:00.001Z';
const LATER = '2020-01-01T00:00:00.002Z';
const PDF_BYTES = new TextEncoder().encode('%PDF-1.7\n%%EOF\n');

for (const [serverName, server] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    let email;
    let token;
    let api;

    const putRecord = (type, { id, ...data }, updatedAt = EARLIER) =>
      api.putRecord({ type, id, updatedAt, data });
    const deleteRecord = (type, id) => api.deleteRecord({ type, id, updatedAt: EARLIER });

    test.beforeEach(async () => {
      email = createEmailAddress();
      ({ token } = await signIn(server, email));
      api = server.createApi({ token });
    });

    test('refuses a code that was already used', async () => {
      await api.requestEmailCode(email);
      const code = await server.getEmailCode(email);
      await api.verifyEmailCode(email, code);

      await expect(api.verifyEmailCode(email, code)).rejects.toMatchObject({
        code: 'code_expired',
      });
    });

    test('opens the same account for the same address', async () => {
      const { user } = await signIn(server, email);

      expect(await api.getAccount()).toEqual({ user });
    });

    for (const [updatedAt, storedUpdatedAt, expectedName] of [
      [LATER, EARLIER, 'New'],
      [EARLIER, LATER, 'Stored'],
      [LATER, LATER, 'Stored'],
    ]) {
      test(`returns the ${expectedName} record for a save at ${updatedAt} over ${storedUpdatedAt}`, async () => {
        await putRecord('asset', buildAsset({ name: 'Stored' }), storedUpdatedAt);

        const change = await putRecord('asset', buildAsset({ name: 'New' }), updatedAt);

        expect(change.data.name).toBe(expectedName);
      });
    }

    test('clamps a future stamp', async () => {
      const change = await putRecord('asset', buildAsset(), '2999-01-01T00:00:00.000Z');

      expect(Date.parse(change.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('lets a delete win over a later save', async () => {
      await putRecord('asset', buildAsset(), LATER);

      expect(await deleteRecord('asset', 'house')).toMatchObject({ data: null });
    });

    test('never restores a deleted id', async () => {
      await deleteRecord('asset', 'house');

      expect(await putRecord('asset', buildAsset(), LATER)).toMatchObject({ data: null });
    });

    test("removes a deleted person's allocation without restamping the asset", async () => {
      await putRecord('beneficiary', buildBeneficiary());
      await putRecord('asset', buildAsset({}, { ana: '100.00' }));

      await deleteRecord('beneficiary', 'ana');

      const { changes } = await api.getChanges(0);
      expect(changes.find(({ id }) => id === 'house')).toMatchObject({
        updatedAt: EARLIER,
        data: { allocations: [] },
      });
    });

    test('drops a late allocation to a deleted person', async () => {
      await deleteRecord('beneficiary', 'ana');

      const change = await putRecord('asset', buildAsset({}, { ana: '100.00' }));

      expect(change.data.allocations).toEqual([]);
    });

    test('rejects an allocation to an unknown person', async () => {
      await expect(putRecord('asset', buildAsset({}, { ana: '100.00' }))).rejects.toMatchObject({
        status: 422,
        code: 'invalid_request',
      });
    });

    test('rejects a total above 100%', async () => {
      await putRecord('beneficiary', buildBeneficiary({ id: 'ana' }));
      await putRecord('beneficiary', buildBeneficiary({ id: 'leo' }));

      await expect(
        putRecord('asset', buildAsset({}, { ana: '60.00', leo: '50.00' })),
      ).rejects.toMatchObject({ status: 422 });
    });

    test('rejects a delete of the profile', async () => {
      await expect(deleteRecord('profile', 'profile')).rejects.toMatchObject({ status: 422 });
    });

    test('returns the changes after a revision, in order', async () => {
      const { revision } = await putRecord('asset', buildAsset({ id: 'first' }));
      await putRecord('asset', buildAsset({ id: 'second' }));
      const lastChange = await putRecord('beneficiary', buildBeneficiary({ id: 'third' }));

      expect(await api.getChanges(revision)).toMatchObject({
        changes: [{ id: 'second' }, { id: 'third' }],
        revision: lastChange.revision,
        hasMore: false,
      });
    });

    test("hides one user's records from another", async () => {
      await putRecord('asset', buildAsset());

      const otherApi = server.createApi({
        token: (await signIn(server, createEmailAddress())).token,
      });

      expect((await otherApi.getChanges(0)).changes).toEqual([]);
    });

    test('announces a save to a subscribed device', async () => {
      const abortController = new AbortController();
      const topics = new Set();
      server
        .createApi({ token, signal: abortController.signal })
        .subscribeToChanges({ onChange: (topic) => topics.add(topic), onConnectionChange() {} });

      await expect(async () => {
        await putRecord('asset', buildAsset(), new Date().toISOString());
        expect([...topics]).toEqual(['records']);
      }).toPass({ timeout: 20_000 });
      abortController.abort();
    });

    test('returns the bytes of an uploaded file', async () => {
      await api.putFile('will-1', PDF_BYTES);

      expect(await api.getFile('will-1')).toEqual(PDF_BYTES);
    });

    test('answers 404 for an unknown file', async () => {
      await expect(api.getFile('will-1')).rejects.toMatchObject({ status: 404 });
    });

    test('records an entitlement for an accepted receipt', async () => {
      await api.postEntitlement({ productId: 'complete_plan', receipt: 'sandbox' });

      expect(await api.getEntitlements()).toEqual({
        entitlements: [{ productId: 'complete_plan', active: true, expiresAt: null }],
      });
    });

    test('rejects a made-up receipt', async () => {
      await expect(
        api.postEntitlement({ productId: 'complete_plan', receipt: 'made-up' }),
      ).rejects.toMatchObject({ code: 'receipt_rejected' });
    });

    test('answers 401 after sign-out', async () => {
      await api.deleteSession();

      await expect(api.getChanges(0)).rejects.toMatchObject({ status: 401 });
    });

    test('answers 410 after account deletion', async () => {
      await api.deleteAccount();

      await expect(api.getChanges(0)).rejects.toMatchObject({ status: 410 });
    });
  });
}
