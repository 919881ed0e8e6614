import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { PairDisplayScreen } from './PairDisplayScreen';

const PAIRING_URL = 'https://versicle.test/app/pair#H4TR9WKD';

async function renderScanner(claimResponse) {
  const QrScanner = jest.fn(() => null);
  const result = await renderScreen(PairDisplayScreen, {
    platform: { ...createFakePlatform(), QrScanner },
    respond: ({ method }) => (method === 'POST' ? claimResponse : undefined),
  });
  return {
    ...result,
    scanText: text => act(async () => QrScanner.mock.lastCall[0].onScan(text)),
    getClaims: () => result.sentRequests.filter(request => request.method === 'POST'),
  };
}

test('claims a code once although the camera reports it repeatedly', async () => {
  const { scanText, getClaims } = await renderScanner({ body: { name: 'TV 1' } });

  await scanText(PAIRING_URL);
  await scanText(PAIRING_URL);

  expect(getClaims()).toMatchObject([{ body: { code: 'H4TR9WKD' } }]);
});

test('says that a code has expired', async () => {
  const body = { code: 'code_expired', message: 'pairing code expired' };
  const { scanText } = await renderScanner({ status: 410, body });

  await scanText(PAIRING_URL);

  expect(await screen.findByText('Code expired — refresh on the TV')).toBeVisible();
});

test('does not send the text of an unrelated QR code', async () => {
  const { scanText, getClaims } = await renderScanner();

  await scanText('https://example.com/menu');

  expect(getClaims()).toEqual([]);
});

test('ignores case and hyphens in a typed code', async () => {
  const { user, getClaims } = await renderScanner({ body: { name: 'TV 1' } });

  await user.paste(screen.getByLabelText('Code on the screen'), 'h4tr-9wkd ');
  await user.press(screen.getByRole('button', { name: 'Connect' }));

  expect(getClaims()).toMatchObject([{ body: { code: 'H4TR9WKD' } }]);
});

test('links to settings when the camera permission is refused', async () => {
  const permissions = { requestPermission: async () => false, openSettings: jest.fn() };
  const { user } = await renderScreen(PairDisplayScreen, {
    platform: { ...createFakePlatform(), permissions, QrScanner: () => null },
  });

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(permissions.openSettings).toHaveBeenCalled();
});
