import { expect, test } from 'vitest';
import { createOutputI18n } from '../../outputI18n';
import { sampleUpdate } from '../../styles/previewUpdates';
import { CHROMA_KEY_COLOR } from '../backgrounds';
import { defaultStyles } from '../defaultStyles';
import { createSceneContext } from './context';
import { buildOutputScene } from './outputScene';

const canvas = { width: 1920, height: 1080, measureText: text => text.length * 0.5 };
const context = createSceneContext(canvas, createOutputI18n('en').getFixedT(null, 'output'), 0);
const { slide } = sampleUpdate;
const video = { kind: 'video', url: '/media/1', fit: 'contain' };

function buildLayers(update, state = {}) {
  const layers = buildOutputScene(context, {
    update: { ...sampleUpdate, ...update },
    serverUrl: 'https://versicle.test',
    clockOffsetMs: 0,
    caption: null,
    isOffline: false,
    ...state,
  });
  return Object.fromEntries(layers.map(layer => [layer.name, layer]));
}

function getText(layer) {
  return layer.nodes.flatMap(node => node.rows ?? []).join(' ');
}

test('keeps the background on Clear', () => {
  const layers = buildLayers({ blanked: true, blankMode: 'clear' });

  expect(layers.slide.nodes).toEqual([]);
  expect(layers.background).toEqual(buildLayers({}).background);
});

test('covers the background on Black', () => {
  expect(buildLayers({ blanked: true, blankMode: 'black' }).slide.nodes).toMatchObject([
    { color: '#000000', frame: context.bounds },
  ]);
});

test.each(['clear', 'black'])('makes the stream transparent on %s', blankMode => {
  const layers = buildLayers({
    role: 'stream',
    style: defaultStyles.main,
    blanked: true,
    blankMode,
  });

  expect(Object.values(layers).flatMap(layer => layer.nodes)).toEqual([]);
});

test('keeps a green screen behind a blanked stream', () => {
  const style = { ...defaultStyles.stream, bg: CHROMA_KEY_COLOR };

  expect(buildLayers({ role: 'stream', style, blanked: true }).background.nodes).toHaveLength(1);
});

test('keeps the words on a blanked stage, with a badge', () => {
  const layers = buildLayers({ role: 'stage', blanked: true, blankMode: 'black' });

  expect(getText(layers.slide)).toContain('This is my story');
  expect(getText(layers.header)).toContain('Black');
});

test('keeps the offline dot and the follower code off the stream', () => {
  const update = { followCodeVisible: true, followCode: 'K7M4QX', followUrl: 'https://a/f/K7M4QX' };

  const layers = buildLayers({ ...update, role: 'stream' }, { isOffline: true });

  expect(Object.keys(layers)).toEqual(['background', 'slide']);
});

test.each([
  ['top', 0, 400],
  ['bottom', 640, 1080],
])('keeps a %s band between %i and %i pixels', (lowerThirdPosition, top, bottom) => {
  const style = { ...defaultStyles.stream, lowerThirdPosition };

  const [box] = buildLayers({ role: 'stream', style }).slide.nodes;

  expect(box.frame.top).toBeGreaterThan(top);
  expect(box.frame.top + box.frame.height).toBeLessThan(bottom);
});

test('names the next item and its key at the end of a song', () => {
  const nextSlide = { ...slide, itemId: 'next', title: 'It Is Well', key: 'C', text: 'When peace' };

  expect(getText(buildLayers({ role: 'stage', nextSlide }).next)).toBe(
    'Next · It Is Well · Key C When peace',
  );
});

test('keeps the key of a next song whose title is too long', () => {
  const nextSlide = { ...slide, itemId: 'next', title: 'Holy '.repeat(40), key: 'C', text: '' };

  expect(getText(buildLayers({ role: 'stage', nextSlide }).next)).toMatch(/… · Key C$/);
});

test('writes the keys on the stage with musical signs', () => {
  const layers = buildLayers({
    role: 'stage',
    slide: { ...slide, key: 'Eb' },
    nextSlide: { ...slide, itemId: 'next', key: 'F#m' },
  });

  expect(getText(layers.header)).toContain('Key E♭');
  expect(getText(layers.next)).toContain('Key F♯m');
});

test('does not move the stage lyrics for a message', () => {
  const layers = buildLayers({ role: 'stage', stageMessage: 'Repeat chorus' });

  expect(layers.slide).toEqual(buildLayers({ role: 'stage' }).slide);
});

test('puts the second language under each translated line', () => {
  const lines = [
    { text: 'Santo', origin: 'church' },
    { text: 'Amen', origin: 'original' },
  ];

  const layers = buildLayers({
    slide: { ...slide, text: 'Holy\nAmen' },
    style: { ...defaultStyles.main, secondLanguage: 'es' },
    translation: { language: 'es', lines },
  });

  expect(getText(layers.slide)).toBe('Holy Santo Amen');
});

test('labels a machine translation in its own language', () => {
  const layers = buildLayers({
    slide: { ...slide, text: 'Holy' },
    style: { ...defaultStyles.main, secondLanguage: 'es' },
    translation: { language: 'es', lines: [{ text: 'Santo', origin: 'machine' }] },
  });

  expect(getText(layers.copyright)).toBe('Traducción automática');
});

test('shows the newest two rows of captions on a cleared screen', () => {
  const style = { ...defaultStyles.main, showCaptions: true };
  const caption = { finalText: 'word '.repeat(100), interimText: 'newest' };

  const layers = buildLayers({ style, captionsOn: true, blanked: true }, { caption });

  expect(layers.caption.nodes.map(node => node.type)).toEqual(['box', 'text', 'text']);
  expect(getText(layers.caption)).toMatch(/newest$/);
});

test('formats the copyright notice', () => {
  const copyright = {
    title: 'Song',
    author: 'Writer',
    copyright: '2020 Owner',
    licenceNumber: '123',
  };

  expect(getText(buildLayers({ copyright }).copyright)).toBe(
    '“Song” by Writer · © 2020 Owner · CCLI Licence 123',
  );
});

test('converts the start of a video to device time', () => {
  const update = { slide: { ...slide, media: video }, slideStartedAt: '1970-01-01T00:01:00Z' };

  expect(buildLayers(update, { clockOffsetMs: 5_000 }).slide.nodes).toMatchObject([
    { url: 'https://versicle.test/media/1', startedAtMs: 55_000, hasSound: false },
  ]);
});
