// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { saveRecord } from '../records';
import { buildSong, createTestOperator } from '../testing';
import { selectPendingWrites, useUnsentChanges } from '.';
import { writeFailed } from './outboxSlice';

const song = buildSong();

function renderWithFailedWrite() {
  const { store, feedback, Wrapper } = createTestOperator();
  store.dispatch(saveRecord('songs', song));
  const [write] = selectPendingWrites(store.getState());
  store.dispatch(writeFailed({ ...write, error: { code: 'limit_exceeded', message: '' } }));
  return { feedback, ...renderHook(useUnsentChanges, { wrapper: Wrapper }) };
}

test('shows the lyrics of a refused song and the reason', () => {
  const { result } = renderWithFailedWrite();

  expect(result.current.failedRows).toMatchObject([
    {
      content: expect.stringContaining(song.sections[1].text),
      errorMessage: 'That’s over the size limit.',
    },
  ]);
});

test('Retry returns a refused write to the outbox', () => {
  const { result } = renderWithFailedWrite();

  act(result.current.failedRows[0].retry);

  expect(result.current).toMatchObject({ failedRows: [], pendingRows: [{ title: song.title }] });
});

test.each([
  ['removes', true, 0],
  ['keeps', false, 1],
])(
  'Discard %s a refused write when the confirmation is %s',
  async (_verb, isConfirmed, expectedCount) => {
    const { result, feedback } = renderWithFailedWrite();
    vi.spyOn(feedback, 'confirm').mockResolvedValue(isConfirmed);

    await act(result.current.failedRows[0].discard);

    expect(result.current.failedRows).toHaveLength(expectedCount);
  },
);
