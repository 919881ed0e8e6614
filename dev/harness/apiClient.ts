import type {
  AuthSession,
  Display,
  DisplayLink,
  Room,
  SetlistItem,
  Song,
  SongWriteResult,
} from '@versicle/core/api';
import { randomUUID } from 'node:crypto';

export type SendRequest = <Result>(method: string, path: string, body?: unknown) => Promise<Result>;

/** Returns a function that sends JSON to `serverUrl` and throws for a status other than 2xx. */
export function createApiClient(serverUrl: string, token?: string): SendRequest {
  return async (method, path, body) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return text === '' ? undefined : JSON.parse(text);
  };
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SeededRoom {
  session: AuthSession;
  sendRequest: SendRequest;
  room: Room;
  items: SetlistItem[];
  /** Saves `fields` under a new id in the collection at `path`, and resolves to the id. */
  createRecord(path: string, fields: object): Promise<string>;
  createDisplayLink(role: Display['role'], name?: string): Promise<DisplayLink>;
}

/** Creates an owner with the room "Sunday AM" and `songs` in its library and its setlist. */
export async function seedRoom(
  serverUrl: string,
  songs: Song[],
  credentials?: Credentials,
): Promise<SeededRoom> {
  let session = await createApiClient(serverUrl)<AuthSession>('POST', '/auth/guest');
  if (credentials !== undefined) {
    session = await createApiClient(serverUrl, session.token)<AuthSession>(
      'POST',
      '/auth/upgrade',
      credentials,
    );
  }
  const sendRequest = createApiClient(serverUrl, session.token);
  const roomId = randomUUID();
  const room = await sendRequest<Room>('PUT', `/rooms/${roomId}`, {
    id: roomId,
    name: 'Sunday AM',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const items: SetlistItem[] = [];
  for (const [index, song] of songs.entries()) {
    await sendRequest<SongWriteResult>('PUT', `/songs/${song.id}`, song);
    const item: SetlistItem = {
      id: randomUUID(),
      roomId,
      position: (index + 1) * 2 ** 20,
      kind: 'song',
      refId: song.id,
      arrangementId: null,
      keyOverride: null,
      loop: false,
    };
    items.push(await sendRequest<SetlistItem>('PUT', `/setlist-items/${item.id}`, item));
  }
  return {
    session,
    sendRequest,
    room,
    items,
    async createRecord(path, fields) {
      const id = randomUUID();
      await sendRequest('PUT', `${path}/${id}`, { ...fields, id });
      return id;
    },
    createDisplayLink: (role, name = role) =>
      sendRequest('POST', `/rooms/${roomId}/displays`, { role, name }),
  };
}
