import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { renderScreen } from '../../testing';
import { TimerEditorScreen } from './TimerEditorScreen';

test.each([
  ['radio', '10 min', { mode: 'down', durationSec: 600, targetTime: null }],
  ['tab', 'Count up', { mode: 'up', durationSec: 300, targetTime: null }],
  ['tab', 'To a time', { mode: 'down', targetTime: '10:30' }],
])('saves a timer after selecting the %s "%s"', async (role, name, expected) => {
  const { user, store } = await renderScreen(TimerEditorScreen, { params: {} });

  await user.paste(screen.getByLabelText('Label'), 'Sermon');
  await user.press(screen.getByRole(role, { name }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(recordSelectors.timers.selectAll(store.getState())).toMatchObject([
    { label: 'Sermon', ...expected },
  ]);
});

test('requires a label', async () => {
  const { user, hasGoneBack } = await renderScreen(TimerEditorScreen, { params: {} });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Give it a label.');
  expect(hasGoneBack()).toBe(false);
});
