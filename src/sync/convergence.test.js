import fc from 'fast-check';

import { createFakeServer } from '../../dev/fakeApi';
import { buildAsset, buildBeneficiary } from '../../test/builders';
import { createSyncDevice } from '../../test/syncDevice';
import { calculateEvenShares, sumShares } from '../lib/allocations';

jest.useFakeTimers();

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 150 };
const HOUR_MS = 3_600_000;
const PERSON_IDS = ['ana', 'leo', 'mia'];
const ASSET_IDS = ['car', 'house', 'savings'];

const recordIdArbitrary = fc.constantFrom(...PERSON_IDS, ...ASSET_IDS);
const operationArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      name: fc.constant('save'),
      id: recordIdArbitrary,
      personIds: fc.subarray(PERSON_IDS),
    }),
  },
  { weight: 1, arbitrary: fc.record({ name: fc.constant('delete'), id: recordIdArbitrary }) },
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant('connect'),
      connection: fc.constantFrom('online', 'offline', 'lossy'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      name: fc.constant('skew'),
      skewMs: fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ name: fc.constant('restart') }) },
);
const scenarioArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    operation: operationArbitrary,
    delayMs: fc.constantFrom(0, 30, 60, 400),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);

const getRecordType = (id) => (PERSON_IDS.includes(id) ? 'beneficiary' : 'asset');

const OPERATIONS = {
  async save(device, { id, personIds }, { saves }) {
    if (device.getData(id) === null) return;
    // `notes` identifies the save, as its index in `saves`.
    const fields = { id, notes: String(saves.length) };
    const knownIds = personIds.filter(device.getData);
    const percents = calculateEvenShares(knownIds.length);
    const percentsById = Object.fromEntries(
      knownIds.map((personId, index) => [personId, percents[index]]),
    );
    const type = getRecordType(id);
    await device.saveRecord(
      type,
      type === 'asset' ? buildAsset(fields, percentsById) : buildBeneficiary(fields),
    );
    // The server clamps a future stamp, so a save is guaranteed no more than the true time.
    saves.push({
      id,
      stamp: Math.min(Date.parse(device.recordsById.get(id).updatedAt), Date.now()),
    });
  },
  async delete(device, { id }, { deletedIds }) {
    if (!device.getData(id)) return;
    await device.deleteRecord(getRecordType(id), id);
    deletedIds.add(id);
  },
  connect: (device, { connection }) => Object.assign(device, { connection }),
  skew: (device, { skewMs }) => Object.assign(device, { clockSkewMs: skewMs }),
  restart: (device) => device.restart(),
};

/** Runs `steps` on three devices, then reconnects them and lets every sync finish. */
async function runScenario(steps) {
  const server = createFakeServer({ getTime: () => Date.now() });
  const devices = [0, 1, 2].map(() => createSyncDevice(server));
  const history = { saves: [], deletedIds: new Set() };
  await Promise.all(devices.map((device) => device.start()));

  for (const { deviceIndex, operation, delayMs } of steps) {
    await OPERATIONS[operation.name](devices[deviceIndex], operation, history);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  for (const device of devices) {
    device.connection = 'online';
    device.session.requestFullSync();
  }
  await jest.runAllTimersAsync();

  const { changes } = server.getAccount('elena@example.com').records.getChanges(0);
  return { ...history, devices, serverChanges: changes };
}

function assertForAllScenarios(assertOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async (steps) =>
    assertOutcome(await runScenario(steps)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

function mapDataById(records) {
  return Object.fromEntries([...records].map(({ id, data }) => [id, data]));
}

describe('three devices under outages, lost responses, restarts and clock skew', () => {
  it('converge on the records of the server', () =>
    assertForAllScenarios(({ devices, serverChanges }) => {
      for (const device of devices) {
        expect(mapDataById(device.recordsById.values())).toEqual(mapDataById(serverChanges));
      }
    }));

  it('never hold an asset above 100%', () =>
    assertForAllScenarios(({ devices }) => {
      for (const [, record] of devices.flatMap((device) => device.transitions)) {
        expect(sumShares(record.data?.allocations ?? [])).toBeLessThanOrEqual(10_000);
      }
    }));

  it('replace a save only with a delete or a save with a stamp at least as high', () =>
    assertForAllScenarios(({ devices, saves }) => {
      const transitions = devices.flatMap((device) => device.transitions);
      for (const [previous, current] of transitions.filter((pair) =>
        pair.every((record) => record?.data),
      )) {
        expect(Date.parse(current.updatedAt)).toBeGreaterThanOrEqual(
          saves[previous.data.notes].stamp,
        );
      }
    }));

  it('end with a tombstone for exactly the deleted records', () =>
    assertForAllScenarios(({ deletedIds, serverChanges }) => {
      const tombstoneIds = serverChanges.filter(({ data }) => data === null).map(({ id }) => id);
      expect(new Set(tombstoneIds)).toEqual(deletedIds);
    }));
});
