import { createFakeServer } from '../../dev/fakeApi';
import { buildAsset, buildBeneficiary } from '../../test/builders';
import { createSyncDevice, LATENCY_MS } from '../../test/syncDevice';

jest.useFakeTimers();

const DAY_MS = 86_400_000;
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
const HOUSE_KEY = 'heirwell:v1:user:user-1:record:asset:house';

let server;
let phone;
let tablet;

beforeEach(async () => {
  jest.clearAllTimers();
  server = createFakeServer({ getTime: () => Date.now() });
  [phone, tablet] = [createSyncDevice(server), createSyncDevice(server)];
  await Promise.all([phone.start(), tablet.start()]);
});

async function reconnectDevice(device) {
  device.connection = 'online';
  await device.sync();
}

describe('a save', () => {
  it('is one storage write before it resolves', async () => {
    const multiSet = jest.spyOn(phone.services.asyncStorage, 'multiSet');

    await phone.saveRecord('asset', buildAsset());

    expect(multiSet.mock.calls).toEqual([
      [[[HOUSE_KEY, expect.stringContaining('"pending":true')]]],
    ]);
  });

  it('reaches another device without a request from it', async () => {
    await phone.saveRecord('asset', buildAsset());
    await jest.advanceTimersByTimeAsync(1000);

    expect(tablet.getData('house').name).toBe('House');
  });

  it('survives a restart while offline', async () => {
    phone.connection = 'offline';
    await phone.saveRecord('asset', buildAsset());

    await phone.restart();
    await reconnectDevice(phone);

    expect(tablet.getData('house').name).toBe('House');
  });

  it('is retried with backoff after an outage', async () => {
    phone.connection = 'offline';
    await phone.saveRecord('asset', buildAsset());
    await jest.advanceTimersByTimeAsync(600_000);

    phone.connection = 'online';
    await jest.advanceTimersByTimeAsync(61_000);

    expect(phone.session.countPendingItems()).toBe(0);
  });

  it('is kept when made while its record is in flight', async () => {
    await phone.saveRecord('asset', buildAsset());
    await jest.advanceTimersByTimeAsync(LATENCY_MS);

    await phone.saveRecord('asset', buildAsset({ name: 'Cabin' }));
    await phone.sync();

    expect(tablet.getData('house').name).toBe('Cabin');
  });

  it('fails without changing memory when storage is full', async () => {
    jest.spyOn(phone.services.asyncStorage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(phone.saveRecord('asset', buildAsset())).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.getData('house')).toBeUndefined();
  });

  it('is refused for a deleted id', async () => {
    await phone.deleteRecord('asset', 'house');

    await expect(phone.saveRecord('asset', buildAsset())).rejects.toMatchObject({
      code: 'record_deleted',
    });
  });

  it('wins over an earlier save although its device clock is a day slow', async () => {
    tablet.clockSkewMs = -DAY_MS;
    await tablet.sync();
    tablet.connection = 'offline';
    await tablet.restart();
    await phone.saveRecord('asset', buildAsset({ name: 'Earlier' }));
    await phone.sync();

    await tablet.saveRecord('asset', buildAsset({ name: 'Later' }));
    await reconnectDevice(tablet);

    expect(phone.getData('house').name).toBe('Later');
  });
});

describe('a deleted person', () => {
  beforeEach(async () => {
    await phone.saveRecord('beneficiary', buildBeneficiary());
    await phone.saveRecord('asset', buildAsset({}, { ana: '100.00' }));
    await phone.sync();
    tablet.connection = 'offline';
    await phone.deleteRecord('beneficiary', 'ana');
  });

  it('does not queue their assets', () => {
    expect(phone.session.countPendingItems()).toBe(1);
  });

  it('has no share after a restart', async () => {
    await phone.restart();

    expect(phone.getData('house').allocations).toEqual([]);
  });

  it('stays deleted when a device that edited them reconnects after 120 days', async () => {
    await jest.advanceTimersByTimeAsync(120 * DAY_MS);
    await tablet.saveRecord('beneficiary', buildBeneficiary({ fullName: 'Ana Ruiz Soto' }));
    await tablet.saveRecord('asset', buildAsset({ name: 'Cabin' }, { ana: '50.00' }));

    await reconnectDevice(tablet);

    expect(tablet.getData('ana')).toBeNull();
    expect(phone.getData('house')).toMatchObject({ name: 'Cabin', allocations: [] });
  });
});

describe('a rejected record', () => {
  beforeEach(async () => {
    await phone.saveRecord('asset', buildAsset({}, { unknown: '100.00' }));
    await phone.saveRecord('asset', buildAsset({ id: 'car', name: 'Car' }));
    await phone.sync();
  });

  it('is reported with its reason', () => {
    expect(phone.status.rejections).toMatchObject([{ id: 'house', code: 'invalid_request' }]);
  });

  it('does not block the rest of the queue', () => {
    expect(tablet.getData('car').name).toBe('Car');
  });
});

describe('a corrupt stored record', () => {
  beforeEach(async () => {
    await phone.saveRecord('asset', buildAsset());
    await phone.sync();
    phone.services.asyncStorage.valuesByKey.set(HOUSE_KEY, '{"type":"ass');
    await phone.restart();
  });

  it('is reported', () => {
    expect(phone.status.wasRepaired).toBe(true);
  });

  it('is restored by the next pull', async () => {
    await phone.sync();

    expect(phone.getData('house').name).toBe('House');
  });
});

describe('a PDF', () => {
  it('is uploaded after an outage and a restart, and opens on another device', async () => {
    phone.connection = 'offline';
    await phone.session.savePdf('will-1', PDF_BYTES);
    await phone.restart();
    await reconnectDevice(phone);

    const [pdf] = await Promise.all([
      tablet.session.loadPdf('will-1', { canDownload: true }),
      tablet.sync(),
    ]);

    expect(pdf.bytes).toEqual(PDF_BYTES);
  });
});

it('pulls every page of a plan with 500 assets', async () => {
  const { records } = server.getAccount('elena@example.com');
  for (let index = 0; index < 500; index += 1) {
    records.writeRecord({
      type: 'asset',
      id: `asset-${index}`,
      updatedAt: new Date().toISOString(),
      data: buildAsset(),
    });
  }

  await phone.sync();

  expect(phone.recordsById.size).toBe(500);
});
