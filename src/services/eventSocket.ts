const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** `ready` follows each connection. Events sent while disconnected are lost. */
export type ServerEventType =
  'ready' | 'drop_changed' | 'reply_created' | 'wallet_changed' | 'profile_changed';

interface EventSocketOptions {
  apiUrl: string;
  token: string;
  onEvent: (type: ServerEventType) => void;
  onUnauthorized: () => void;
}

/** Keeps a WebSocket to the server open. Returns the function that closes it. */
export function connectEventSocket({
  apiUrl,
  token,
  onEvent,
  onUnauthorized,
}: EventSocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      onEvent(JSON.parse(data).type);
    };
    socket.onclose = ({ code }) =>
      code === UNAUTHORIZED_CLOSE_CODE ? onUnauthorized() : scheduleReconnect();
  }

  function scheduleReconnect(): void {
    // The jitter spreads the reconnections that follow a server restart.
    reconnectTimeout = setTimeout(openSocket, reconnectDelayMs * (1 - Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.close();
  };
}
