import type { CommandAck, LiveCommand, Song, Style } from '@versicle/core/api';
import { defaultStyles, type DisplayRole, type StyleSettings } from '@versicle/core/output';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { seedRoom, type Credentials, type SeededRoom } from './apiClient';

export interface RoomSocket {
  socket: Socket;
  /** Every Engine.IO message received so far, unparsed. */
  frames: string[];
}

/** Resolves after the first update. The socket never reconnects, so it closes with the server. */
export function joinRoom(serverUrl: string, auth: Record<string, unknown>): Promise<RoomSocket> {
  const options = { auth, transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = io(serverUrl, options);
  const frames: string[] = [];
  socket.io.engine.on('message', frame => frames.push(String(frame)));
  return new Promise((resolve, reject) => {
    socket.once('live:update', () => resolve({ socket, frames }));
    socket.once('connect_error', reject);
  });
}

export interface LiveRoom extends SeededRoom {
  followUrl: string;
  sendCommand(fields: Omit<LiveCommand, 'id'>): Promise<void>;
  showSlide(itemIndex: number, slideIndex: number): Promise<void>;
  saveStyle(role: DisplayRole, changes: Partial<StyleSettings>): Promise<Style>;
}

/** Seeds a room with `songs` and operates it through the API, without an app. */
export async function openLiveRoom(
  serverUrl: string,
  songs: Song[],
  credentials?: Credentials,
): Promise<LiveRoom> {
  const seededRoom = await seedRoom(serverUrl, songs, credentials);
  const { session, room, items, sendRequest } = seededRoom;
  const { socket } = await joinRoom(serverUrl, { token: session.token, roomId: room.id });

  async function sendCommand(fields: Omit<LiveCommand, 'id'>): Promise<void> {
    const command = { id: randomUUID(), ...fields };
    const { error }: CommandAck = await socket.emitWithAck('live:command', command);
    if (error) {
      throw new Error(`command ${JSON.stringify(fields)} failed: ${error.message}`);
    }
  }

  return {
    ...seededRoom,
    followUrl: `${serverUrl}/f/${room.followCode}`,
    sendCommand,
    showSlide: (itemIndex, slideIndex) =>
      sendCommand({ move: { itemId: items[itemIndex]?.id ?? '', slideIndex }, blank: 'none' }),
    saveStyle(role, changes) {
      const id = `${room.id}_${role}`;
      const style: Style = { ...defaultStyles[role], ...changes, id, roomId: room.id, role };
      return sendRequest('PUT', `/styles/${id}`, style);
    },
  };
}
