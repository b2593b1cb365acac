import type {
  Socket,
  SocketHandlers,
  SocketService,
} from '../../src/services/device';

/** The fake server's /live sockets. */
export class FakeSockets implements SocketService {
  /** While false, every connection attempt fails. */
  isAccepting = true;
  readonly receivedMessages: string[] = [];
  private readonly connections = new Set<SocketHandlers>();

  get openCount(): number {
    return this.connections.size;
  }

  openSocket(_url: string, handlers: SocketHandlers): Socket {
    if (this.isAccepting) {
      this.connections.add(handlers);
    }
    Promise.resolve().then(
      this.isAccepting ? handlers.onOpen : handlers.onClose,
    );
    return {
      send: message => this.receivedMessages.push(message),
      close: () => this.connections.delete(handlers),
    };
  }

  broadcastMessage(): void {
    this.connections.forEach(handlers => handlers.onMessage());
  }

  closeConnections(): void {
    this.connections.forEach(handlers => handlers.onClose());
    this.dropConnections();
  }

  /** Ends the connections without a close event, as a dead network does. */
  dropConnections(): void {
    this.connections.clear();
  }
}
