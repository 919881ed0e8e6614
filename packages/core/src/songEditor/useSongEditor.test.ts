// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { describe, expect, test, vi } from 'vitest';
import { recordSelectors, saveRecord } from '../records';
import { moveSection, updateSection } from '../songs';
import { buildSong, createTestOperator } from '../testing';
import { useSongEditor } from './useSongEditor';

const song = buildSong({ version: 1 });

function openEditor() {
  const { Wrapper, store } = createTestOperator({ records: { songs: [song] } });
  const renderEditor = () => renderHook(() => useSongEditor(song.id), { wrapper: Wrapper });
  const { result, unmount } = renderEditor();
  return {
    result,
    store,
    editTitle: () => act(() => result.current.editSong(current => ({ ...current, title: 'Mine' }))),
    receiveEdit: () =>
      act(() => store.dispatch(saveRecord('songs', { ...song, title: 'Theirs', version: 2 }))),
    saveSong: () => act(() => result.current.saveSong(vi.fn())),
    reopenEditor() {
      unmount();
      return renderEditor().result.current;
    },
  };
}

describe('useSongEditor', () => {
  test('restores unsaved edits when reopened', () => {
    const { editTitle, reopenEditor } = openEditor();
    editTitle();
    expect(reopenEditor()).toMatchObject({ hasRestoredDraft: true, song: { title: 'Mine' } });
  });

  test('forgets a discarded draft', () => {
    const { result, editTitle, reopenEditor } = openEditor();
    editTitle();
    act(() => result.current.discardDraft());
    expect(reopenEditor().song).toEqual(song);
  });

  test('leaves no draft after a save', async () => {
    const { editTitle, saveSong, reopenEditor } = openEditor();
    editTitle();
    await saveSong();
    expect(reopenEditor()).toMatchObject({ isDirty: false, song: { title: 'Mine' } });
  });

  test('writes nothing for an unchanged song', async () => {
    const { saveSong, store } = openEditor();
    await saveSong();
    expect(store.getState().outbox.writes).toEqual([]);
  });

  test('follows a stored edit while the form is untouched', () => {
    const { result, receiveEdit } = openEditor();
    receiveEdit();
    expect(result.current.song.title).toBe('Theirs');
  });

  test('saves with the version that the edit started from', async () => {
    const { editTitle, receiveEdit, saveSong, store } = openEditor();
    editTitle();
    receiveEdit();
    await saveSong();
    expect(recordSelectors.songs.selectById(store.getState(), song.id)).toMatchObject({
      title: 'Mine',
      version: 1,
    });
  });

  test('keeps an error with its section when sections are reordered', async () => {
    const { result, saveSong } = openEditor();
    act(() =>
      result.current.editSong(current =>
        updateSection(current, song.sections[0]!.id, { text: '' }),
      ),
    );
    await saveSong();
    act(() => result.current.editSong(current => moveSection(current, 0, 1)));
    expect(result.current.firstErrorPath).toBe('sections.1.text');
  });
});
