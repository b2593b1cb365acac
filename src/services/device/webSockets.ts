import type { SocketService } from '.';

/** Sockets from the global WebSocket class. */
export const webSockets: SocketService = {
  openSocket(url, { onOpen, onMessage, onClose }) {
    return Object.assign(new WebSocket(url), {
      onopen: onOpen,
      onmessage: onMessage,
      onclose: onClose,
    });
  },
};
