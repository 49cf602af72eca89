import { expect, test } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { buildAsset, buildBeneficiary, convertPlanToRecords } from '../../test/builders';
import { buildMonitorSettings, buildNotifiablePlan } from '../../test/monitorBuilders';
import { createEmailAddress } from '../support/accounts';
import { SERVERS, signIn } from './servers';

const UPDATED_AT = '2020-01-01T00:00:00.000Z';

for (const [serverName, server] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    async function createPlannerApi(planFields) {
      const { token } = await signIn(server, createEmailAddress());
      const api = server.createApi({ token });
      for (const record of convertPlanToRecords(buildNotifiablePlan(planFields))) {
        await api.putRecord({ ...record, updatedAt: UPDATED_AT });
      }
      return api;
    }

    test('starts off, with default settings and its missing prerequisites', async () => {
      const api = await createPlannerApi({ assets: [] });

      expect(await api.getMonitor()).toEqual({
        userId: expect.any(String),
        enabled: false,
        state: 'off',
        intervalDays: 30,
        graceDays: 14,
        currentTime: expect.any(String),
        lastCheckIn: null,
        nextDue: null,
        triggeredAt: null,
        confirmedBy: null,
        timeline: expect.any(Object),
        verifiers: [],
        missingPrerequisites: ['verifier', 'beneficiary'],
        smsAvailable: true,
        notificationLog: [],
      });
    });

    test('dates the timeline from the last check-in', async () => {
      const api = await createPlannerApi();
      await api.putMonitor(buildMonitorSettings({ intervalDays: 60, graceDays: 7 }));

      const { lastCheckIn, timeline } = await api.postCheckIn();

      const countDays = (time) => (Date.parse(time) - Date.parse(lastCheckIn)) / millisecondsInDay;
      const { remindersStartAt, graceStartsAt, verifiersAskedAt } = timeline;
      expect([remindersStartAt, graceStartsAt, verifiersAskedAt].map(countDays)).toEqual([
        60, 61, 68,
      ]);
    });

    test('keeps a verifier who is saved while off, without an introduction', async () => {
      const api = await createPlannerApi();

      expect(await api.putMonitor(buildMonitorSettings({ enabled: false }))).toMatchObject({
        state: 'off',
        verifiers: [{ name: 'Carmen Diaz', introductionStatus: null }],
        missingPrerequisites: [],
      });
    });

    test('refuses to turn on when nobody would be told', async () => {
      const api = await createPlannerApi({ assets: [] });

      await expect(api.putMonitor(buildMonitorSettings())).rejects.toMatchObject({
        status: 422,
        code: 'monitor_not_ready',
      });
    });

    test('stays on and editable after its last beneficiary is deleted', async () => {
      const api = await createPlannerApi();
      await api.putMonitor(buildMonitorSettings());
      await api.deleteRecord({ type: 'beneficiary', id: 'ana', updatedAt: UPDATED_AT });

      expect(await api.putMonitor(buildMonitorSettings({ graceDays: 7 }))).toMatchObject({
        state: 'active',
        missingPrerequisites: ['beneficiary'],
      });
    });

    test('refuses a check-in while off', async () => {
      const api = await createPlannerApi();

      await expect(api.postCheckIn()).rejects.toMatchObject({ status: 409, code: 'monitor_off' });
    });

    test('previews a notice with the shares of its beneficiary', async () => {
      const api = await createPlannerApi();

      expect((await api.getNotices()).notices).toEqual([
        {
          beneficiaryId: 'ana',
          beneficiaryName: 'Ana Ruiz',
          shares: [{ assetName: 'House', percent: '50.00' }],
          exclusionReason: null,
          channel: 'email',
          message: {
            recipient: 'ana@example.com',
            subject: expect.stringContaining('A private message'),
            text: expect.stringContaining('House: 50%'),
          },
        },
      ]);
    });

    for (const [exclusionReason, personFields, percents] of [
      ['deceased', { isDeceased: true, notifiable: false }, { ana: '50.00' }],
      ['no_contact', { email: null, notifiable: false, formComplete: false }, { ana: '50.00' }],
      ['not_notifiable', { notifiable: false }, { ana: '50.00' }],
      ['no_allocation', {}, {}],
    ]) {
      test(`excludes a beneficiary with the reason ${exclusionReason}`, async () => {
        const api = await createPlannerApi({
          beneficiaries: [buildBeneficiary(personFields)],
          assets: [buildAsset({}, percents)],
        });

        expect((await api.getNotices()).notices).toMatchObject([
          { exclusionReason, message: null },
        ]);
      });
    }
  });
}
