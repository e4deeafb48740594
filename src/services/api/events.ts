import type { Unsubscribe } from '../../device/types';
import type { ApiConnection } from './clients';

/** Calls `listener` once the server is ready to send events, and again for each event. */
export function subscribeToEvents(
  { baseUrl, createSocket = (url) => new WebSocket(url) }: ApiConnection,
  accessToken: string,
  listener: () => void,
): Unsubscribe {
  const socket = createSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onmessage = () => listener();
  return () => socket.close();
}
