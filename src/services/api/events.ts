import type { Unsubscribe } from '../../device/types';
import type { ApiConnection } from './clients';

/**
 * Calls `onEvent` with `ready` once the server can send events, then with the type of each event.
 * `onClose` runs when the server or the network ends the connection.
 */
export function subscribeToEvents(
  { baseUrl, createSocket = (url) => new WebSocket(url) }: ApiConnection,
  accessToken: string,
  onEvent: (type: string) => void,
  onClose?: () => void,
): Unsubscribe {
  const socket = createSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data).type);
  socket.onclose = () => onClose?.();
  return () => {
    socket.onclose = null;
    socket.close();
  };
}
