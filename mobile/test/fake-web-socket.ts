/** Records the sockets that the app opens. None opens or closes until a test calls its handler. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen = null;
  onmessage = null;
  onclose = null;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.());

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  receiveEvent(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket;
});
