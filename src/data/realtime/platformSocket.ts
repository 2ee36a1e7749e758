import type { Socket, SocketListeners } from '../services/services';

/** Opens the platform's built-in WebSocket. */
export function openPlatformSocket(
  url: string,
  protocols: string[],
  listeners: SocketListeners,
): Socket {
  const socket = new WebSocket(url, protocols);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onText(String(event.data));
  socket.onclose = () => listeners.onClose();
  return socket;
}
