import type { CommandAck, LiveCommand, LiveUpdate } from '@versicle/core/api';
import { buildOperatorUpdate, getNavigationChanges } from '@versicle/core/testing';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { Server, type ServerOptions } from 'socket.io';

export interface FakeSocketServer {
  url: string;
  /** The room's state, which each new connection receives. */
  update: LiveUpdate;
  /** Includes repeated ids. */
  receivedCommands: LiveCommand[];
  /** Replace it to refuse a command. Returning null withholds the acknowledgement. */
  handleCommand(command: LiveCommand): CommandAck | null;
  emit(event: string, payload?: unknown): void;
  /** Stops all data to the connected clients without closing their connections. */
  stallConnections(): void;
  close(): Promise<void>;
}

/** Starts an in-memory Socket.IO server for one room. It echoes commands as rev-ordered updates. */
export async function startFakeSocketServer(
  options: Partial<ServerOptions> = {},
): Promise<FakeSocketServer> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  const io = new Server(httpServer, options);
  const connections: Socket[] = [];
  const revsByCommandId = new Map<string, number>();
  await once(httpServer, 'listening');

  const server: FakeSocketServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    update: buildOperatorUpdate(),
    receivedCommands: [],
    handleCommand(command) {
      const rev = revsByCommandId.get(command.id) ?? server.update.rev + 1;
      if (!revsByCommandId.has(command.id)) {
        revsByCommandId.set(command.id, rev);
        server.update = { ...server.update, ...getNavigationChanges(command), rev };
        server.emit('live:update', server.update);
      }
      return { rev };
    },
    emit: (event, payload) => io.emit(event, payload),
    stallConnections: () => connections.forEach(connection => connection.cork()),
    close() {
      connections.forEach(connection => connection.destroy());
      return io.close();
    },
  };

  httpServer.on('connection', connection => connections.push(connection));
  io.on('connection', socket => {
    socket.emit('live:update', server.update);
    socket.on('live:command', (command: LiveCommand, acknowledge: (ack: CommandAck) => void) => {
      server.receivedCommands.push(command);
      const ack = server.handleCommand(command);
      if (ack !== null) {
        acknowledge(ack);
      }
    });
  });
  return server;
}
