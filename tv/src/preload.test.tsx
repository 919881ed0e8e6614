import { Image } from 'react-native';
import { DEFAULT_SERVER_URL, launchPairedTv } from './testing';

async function receiveNextMedia(contentType) {
  const tv = await launchPairedTv();
  const prefetch = jest.spyOn(Image, 'prefetch').mockClear().mockResolvedValue(true);
  globalThis.fetch = async () => new Response(null, { headers: { 'Content-Type': contentType } });
  await tv.receiveUpdate({ preloadMediaUrl: '/media/2' });
  return prefetch;
}

test('preloads the image of the next item', async () => {
  const prefetch = await receiveNextMedia('image/jpeg');

  expect(prefetch.mock.calls).toEqual([[`${DEFAULT_SERVER_URL}/media/2`]]);
});

test('does not pass a video to the image loader', async () => {
  const prefetch = await receiveNextMedia('video/mp4');

  expect(prefetch).not.toHaveBeenCalled();
});
