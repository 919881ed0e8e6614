import { test as baseTest } from 'vitest';
import { TestDevice } from './testDevice';
import { startTestServer, type TestServer } from './testServer';

interface DeviceFixtures {
  /** The real server. The tests of one file share it. */
  server: TestServer;
  /** Starts a fresh install. */
  startDevice: () => Promise<TestDevice>;
  /** Starts `deviceCount` devices that are signed in to one new account with one room. */
  startAccount: (deviceCount: number) => Promise<TestDevice[]>;
}

/** Vitest's `test`, with devices that sync with the real server. */
export const test = baseTest.extend<DeviceFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'file' },
  ],

  startDevice: async ({ server }, provide) => {
    const devices: TestDevice[] = [];
    await provide(async () => {
      const device = new TestDevice(server.url);
      devices.push(device);
      await device.start();
      return device;
    });
    devices.forEach(device => device.stop());
  },

  startAccount: async ({ startDevice }, provide) => {
    await provide(async deviceCount => {
      const firstDevice = await startDevice();
      await firstDevice.startAsGuest();
      const credentials = await firstDevice.signUp();
      const devices = [firstDevice];
      while (devices.length < deviceCount) {
        const device = await startDevice();
        await device.signIn(credentials);
        devices.push(device);
      }
      return devices;
    });
  },
});
