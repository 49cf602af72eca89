import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { openSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const listeners = { onChange: jest.fn(), onConnectionChange: jest.fn() };

let abortController;
let socket;

beforeEach(() => {
  abortController = new AbortController();
  socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    off: () => socket.removeAllListeners(),
  });
  io.mockReturnValue(socket);
  const { signal } = abortController;
  openSocket({ baseUrl: 'https://api.example.com', token: 'abc', signal }, listeners);
});

afterEach(() => abortController.abort());

it('reports the topic of a change', () => {
  socket.emit('changed', { topic: 'records' });

  expect(listeners.onChange).toHaveBeenCalledWith('records');
});

it.each(['connect', 'disconnect'])('reports a %s as a change of connection', (eventName) => {
  socket.emit(eventName);

  expect(listeners.onConnectionChange).toHaveBeenCalledTimes(1);
});

it('reconnects after the server refuses the connection', () => {
  socket.active = false;

  jest.advanceTimersByTime(10_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('disconnects on abort', () => {
  abortController.abort();

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});

it('does not reconnect after abort', () => {
  abortController.abort();
  socket.active = false;

  jest.advanceTimersByTime(10_000);

  expect(socket.connect).not.toHaveBeenCalled();
});
