import { io } from 'socket.io-client';

const RECONNECT_DELAY_MS = 10_000;

/**
 * Calls `onChange(topic)` for each server-side change, and `onConnectionChange()` whenever events
 * may have been missed or the server may have become unreachable. Closes when `signal` aborts.
 */
export function openSocket({ baseUrl, token, signal }, { onChange, onConnectionChange }) {
  const socket = io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  // socket.io reconnects after a network failure, but not after the server refuses or closes it.
  const reconnectTimer = setInterval(() => {
    if (!socket.active) socket.connect();
  }, RECONNECT_DELAY_MS);

  socket.on('changed', ({ topic }) => onChange(topic));
  socket.on('connect', onConnectionChange);
  socket.on('disconnect', onConnectionChange);
  signal.addEventListener('abort', () => {
    clearInterval(reconnectTimer);
    socket.off().disconnect();
  });
}
