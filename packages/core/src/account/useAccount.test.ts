// @vitest-environment jsdom
import { renderHook } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { showSlide } from '../live';
import { saveRecord } from '../records';
import { buildSetlistItem, buildSong, createTestOperator, testRoom } from '../testing';
import { useAccount } from './useAccount';

const song = buildSong();
const item = buildSetlistItem({ roomId: testRoom.id, refId: song.id });
const offlineActions = { use: showSlide(item.id, 0), edit: saveRecord('songs', song) };

test.each([
  ['account', 'use', /^1 change .* sign in here again/],
  ['volunteer', 'edit', /^1 change .* new invite/],
  ['volunteer', 'use', /^You’ll need a new invite/],
])('the sign-out dialog of role %s with an unsent %s matches %s', async (role, kind, expected) => {
  const { store, feedback, Wrapper } = createTestOperator({
    role,
    records: { songs: [song], setlistItems: [item] },
  });
  const confirm = vi.spyOn(feedback, 'confirm').mockResolvedValue(false);
  store.dispatch(offlineActions[kind]);

  await renderHook(useAccount, { wrapper: Wrapper }).result.current.requestSignOut();

  expect(confirm.mock.calls[0][0].message).toMatch(expected);
});
