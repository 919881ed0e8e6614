import { expect, test } from 'vitest';
import { createSong } from './createSong';
import { createSection } from './sections';
import { fillUntranslatedLines, pruneTranslations } from './translationEdits';

const storyLine = { source: 'This is my stroy', text: 'Esta es mi historia' };

function buildTranslatedSong(text, lines) {
  return createSong({
    sections: [createSection({ text })],
    translations: [{ language: 'es', lines }],
  });
}

test('a translation follows a typo fix in its source line', () => {
  const song = buildTranslatedSong('This is my song\nThis is my story', [storyLine]);
  expect(pruneTranslations(song).translations[0].lines).toEqual([
    { ...storyLine, source: 'This is my story' },
  ]);
});

test('a rewritten line loses its translation', () => {
  expect(
    pruneTranslations(buildTranslatedSong('Praising my Saviour', [storyLine])).translations,
  ).toEqual([]);
});

test('a deleted line does not replace the translation of a similar line', () => {
  const keptLine = { source: 'This is my story!', text: '¡Mi historia!' };
  const song = buildTranslatedSong(keptLine.source, [storyLine, keptLine]);
  expect(pruneTranslations(song).translations[0].lines).toEqual([keptLine]);
});

test('suggestions fill empty lines and keep typed ones', () => {
  const typedLine = { source: 'Holy', text: 'Santo' };
  const suggestedLine = { source: 'Mighty', text: 'Poderoso' };
  const song = fillUntranslatedLines(buildTranslatedSong('Holy\nMighty', [typedLine]), 'es', [
    { source: 'Holy', text: 'Sagrado' },
    suggestedLine,
  ]);
  expect(song.translations[0].lines).toEqual([typedLine, suggestedLine]);
});
