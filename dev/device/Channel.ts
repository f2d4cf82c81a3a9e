import type {Unsubscribe} from '../../src/device';

/** Events from the system. One sent before anyone listens waits for the first listener. */
export class Channel<Event> {
  private readonly handlers = new Set<(event: Event) => void>();
  private readonly waiting: Event[] = [];

  listen = (handler: (event: Event) => void): Unsubscribe => {
    this.handlers.add(handler);
    this.waiting.splice(0).forEach(event => handler(event));
    return () => {
      this.handlers.delete(handler);
    };
  };

  send(event: Event): void {
    if (this.handlers.size === 0) {
      this.waiting.push(event);
    }
    this.handlers.forEach(handler => handler(event));
  }
}
