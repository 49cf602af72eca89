import { io } from 'socket.io-client';

/**
 * Calls `onChange(topic)` for each server-side change, and `onConnectionChange()` whenever events
 * may have been missed or the server may have become unreachable. Closes when `signal` aborts.
 */
export function openSocket({ baseUrl, token, signal }, { onChange, onConnectionChange }) {
  const socket = io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on('changed', ({ topic }) => onChange(topic));
  socket.on('connect', onConnectionChange);
  socket.on('disconnect', onConnectionChange);
  signal.addEventListener('abort', () => socket.off().disconnect());
}
