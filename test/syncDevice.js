import { ApiError } from '../src/api/ApiError';
import { openSyncSession } from '../src/sync/syncSession';
import { createMemoryServices } from './memoryServices';

export const LATENCY_MS = 40;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/**
 * One phone's sync layer, connected to a fake `server` through a link with latency. It needs Jest's
 * fake timers. `connection` is online, offline or lossy, which delivers requests but no responses.
 */
export function createSyncDevice(server) {
  function createApi(options) {
    const { subscribeToChanges, ...endpoints } = server.createApi(options);
    const addFaults =
      (sendRequest) =>
      async (...parameters) => {
        await waitForLatency();
        if (device.connection === 'offline') throw new ApiError({ code: 'unreachable' });
        const response = await sendRequest(...parameters);
        await waitForLatency();
        if (device.connection !== 'online' || options.signal.aborted)
          throw new ApiError({ code: 'timeout' });
        return response;
      };
    return {
      ...Object.fromEntries(
        Object.entries(endpoints).map(([name, sendRequest]) => [name, addFaults(sendRequest)]),
      ),
      subscribeToChanges: ({ onChange }) =>
        subscribeToChanges({
          onChange: (topic) => device.connection === 'online' && onChange(topic),
        }),
    };
  }

  const device = {
    connection: 'online',
    clockSkewMs: 0,
    services: createMemoryServices({
      createApi,
      clock: { getTime: () => Date.now() + device.clockSkewMs },
    }),
    /** Every `[previous, current]` pair of states that a record went through on this device. */
    transitions: [],

    async start() {
      const { token, user } = server.createSession('elena@example.com');
      Object.assign(device, { recordsById: new Map(), status: {} });
      device.session = await openSyncSession({
        services: device.services,
        userId: user.id,
        token,
        listeners: {
          onRecordsChange(records) {
            for (const record of records) {
              device.transitions.push([device.recordsById.get(record.id), record]);
              device.recordsById.set(record.id, record);
            }
          },
          onAccountChange: jest.fn(),
          onStatusChange: (status) => Object.assign(device.status, status),
          onSessionEnd: jest.fn(),
        },
      });
    },

    async restart() {
      await Promise.all([device.session.close(), jest.advanceTimersByTimeAsync(2 * LATENCY_MS)]);
      await device.start();
    },

    async sync() {
      device.session.requestFullSync();
      await jest.advanceTimersByTimeAsync(1900);
    },

    saveRecord: (type, { id, ...data }) => device.session.saveRecord({ type, id, data }),
    deleteRecord: (type, id) => device.session.saveRecord({ type, id, data: null }),
    getData: (id) => device.recordsById.get(id)?.data,
  };
  return device;
}
