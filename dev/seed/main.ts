// `npm run seed`: creates the demo account on the server that `npm run dev` started.
import { randomUUID } from 'node:crypto';
import { createApiClient, isResponding, seedRoom } from '../harness';
import { urls } from '../runner/urls';
import { demoAccount } from './demoAccount';
import { createHymn, hymnTitles } from './hymns';

function hasDemoAccount(): Promise<boolean> {
  return createApiClient(urls.server)('POST', '/auth/login', demoAccount).then(
    () => true,
    () => false,
  );
}

async function createDemoAccount(): Promise<void> {
  const { sendRequest, items } = await seedRoom(
    urls.server,
    hymnTitles.map(createHymn),
    demoAccount,
  );
  const playlistId = randomUUID();
  await sendRequest('PUT', `/playlists/${playlistId}`, {
    id: playlistId,
    name: 'Evening hymns',
    items: items.slice(0, 3).map(item => ({ ...item, id: randomUUID(), roomId: null })),
  });
}

if (!(await isResponding(`${urls.server}/healthz`))) {
  console.error(`No server responds at ${urls.server}: run "npm run dev" first.`);
  process.exit(1);
}
if (!(await hasDemoAccount())) {
  await createDemoAccount();
}
console.log(`Sign in as ${demoAccount.email} with the password ${demoAccount.password}`);
