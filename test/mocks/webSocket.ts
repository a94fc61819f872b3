/** Replaces the global WebSocket. A test plays the server through the latest instance. */
export class MockWebSocket {
  static instances: MockWebSocket[] = [];

  send = jest.fn();
  close = jest.fn();
  onopen;
  onmessage;
  onclose;

  constructor(public url: string) {
    MockWebSocket.instances.push(this);
  }

  receiveEvent(type: string) {
    this.onmessage({ data: JSON.stringify({ type }) });
  }
}

export function resetWebSockets() {
  MockWebSocket.instances = [];
  globalThis.WebSocket = MockWebSocket;
}

export function getLatestSocket() {
  return MockWebSocket.instances.at(-1);
}
