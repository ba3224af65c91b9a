import { RetryTimer } from '@/services/retry-timer';

interface LiveUpdatesOptions {
  apiUrl: string;
  token: string;
  onItemsChanged: () => void;
  onAccountChanged: () => void;
}

/**
 * Listens to the server's change events, reconnecting with backoff, until the returned function is
 * called.
 */
export function connectLiveUpdates(options: LiveUpdatesOptions): () => void {
  const { apiUrl, token, onItemsChanged, onAccountChanged } = options;
  const retryTimer = new RetryTimer();
  let socket: WebSocket;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      socket.send(token);
      // Missed events are not replayed; the server answers the token with `items_changed` only.
      onAccountChanged();
    };
    socket.onmessage = ({ data }) => {
      // Only a message proves that the token was accepted; a rejected one must keep its backoff.
      retryTimer.reset();
      const { type } = JSON.parse(data);
      if (type === 'items_changed') {
        onItemsChanged();
      } else if (type === 'account_changed') {
        onAccountChanged();
      }
    };
    socket.onclose = () => retryTimer.schedule(openSocket);
  }

  openSocket();

  return () => {
    retryTimer.reset();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
