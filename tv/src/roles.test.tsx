import { screen } from '@testing-library/react-native';
import { defaultStyles } from '@versicle/core/output';
import { chorusSlide, DEFAULT_SERVER_URL, launchPairedTv, queryLayer } from './testing';

const timer = {
  id: 'timer-1',
  mode: 'down',
  durationSec: 300,
  label: 'Starts in',
  targetTime: null,
};
const video = { kind: 'video', url: '/media/1', fit: 'cover' };

test.each(['main', 'stage', 'stream'])('the %s role shows the lyrics', async role => {
  await launchPairedTv({ role });

  expect(queryLayer('Current slide')).toHaveTextContent(/This is my story/);
});

test.each([
  [
    'a timer',
    { slide: { ...chorusSlide, kind: 'timer', text: '', timer } },
    'Current slide',
    '5:00',
  ],
  [
    'a video',
    { slide: { ...chorusSlide, kind: 'video', text: '', media: video } },
    'Current slide',
    `${DEFAULT_SERVER_URL}/media/1`,
  ],
  [
    'the copyright notice',
    { copyright: { title: 'Blessed Assurance', author: 'Fanny Crosby' } },
    'Copyright notice',
    'Fanny Crosby',
  ],
  [
    'the follower code',
    { followCodeVisible: true, followCode: 'K7M4QX', followUrl: `${DEFAULT_SERVER_URL}/f/K7M4QX` },
    'Follow along',
    'K7M4QX',
  ],
  [
    'a second language',
    {
      style: { ...defaultStyles.main, secondLanguage: 'es' },
      translation: { language: 'es', lines: [{ text: 'Esta es mi historia', origin: 'church' }] },
    },
    'Current slide',
    'Esta es mi historia',
  ],
])('the main role shows %s', async (_description, update, layerName, expectedText) => {
  await launchPairedTv(update);

  expect(queryLayer(layerName)).toHaveTextContent(expectedText, { exact: false });
});

test('shows captions if its style has them', async () => {
  const tv = await launchPairedTv({
    captionsOn: true,
    style: { ...defaultStyles.main, showCaptions: true },
  });

  await tv.receiveEvent('caption:line', { text: 'Let us pray', final: true });

  expect(queryLayer('Captions')).toHaveTextContent(/Let us pray/);
});

test.each(['clear', 'black'])('the main role hides the lyrics in %s mode', async blankMode => {
  await launchPairedTv({ blanked: true, blankMode });

  expect(screen.queryByText(/This is my story/)).toBeNull();
});

test('the stage role shows the next slide and the stage message', async () => {
  await launchPairedTv({
    role: 'stage',
    nextSlide: { ...chorusSlide, text: 'Perfect submission' },
    stageMessage: 'Last time',
  });

  expect(queryLayer('Next slide')).toHaveTextContent(/Perfect submission/);
  expect(queryLayer('Stage message')).toHaveTextContent('Last time');
});

test('the stream role shows no offline dot', async () => {
  const tv = await launchPairedTv({ role: 'stream' });

  await tv.receiveEvent('disconnect', 'transport close');

  expect(queryLayer('Offline')).toBeNull();
});
