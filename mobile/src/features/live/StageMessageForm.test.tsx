import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { StageMessageForm } from './StageMessageForm';

async function sendMessage(user, text) {
  await user.paste(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

test('sends a preset with one tap', async () => {
  const { user, sentCommands } = await renderScreen(StageMessageForm, { liveUpdate: {} });

  await user.press(screen.getByRole('switch', { name: 'Repeat chorus' }));

  expect(sentCommands).toMatchObject([{ stageMessage: 'Repeat chorus' }]);
});

test.each([
  ['switch', 'Wrap up'],
  ['button', 'Clear message'],
])('clears the active message with the %s "%s"', async (role, name) => {
  const { user, sentCommands } = await renderScreen(StageMessageForm, {
    liveUpdate: { stageMessage: 'Wrap up' },
  });

  await user.press(screen.getByRole(role, { name }));

  expect(sentCommands).toMatchObject([{ stageMessage: '' }]);
});

test('sends a message of 140 code points and empties the field', async () => {
  const { user, sentCommands } = await renderScreen(StageMessageForm, { liveUpdate: {} });

  await sendMessage(user, '𝄞'.repeat(140));

  expect(sentCommands).toMatchObject([{ stageMessage: '𝄞'.repeat(140) }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('rejects a message of 141 characters', async () => {
  const { user, sentCommands } = await renderScreen(StageMessageForm, { liveUpdate: {} });

  await sendMessage(user, 'a'.repeat(141));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 140 characters or fewer.');
  expect(sentCommands).toEqual([]);
});

test('keeps the typed message when the server refuses it', async () => {
  const { user, services } = await renderScreen(StageMessageForm, { liveUpdate: {} });
  services.socket.sendCommand = async () => ({ rev: 1, error: { code: 'forbidden', message: '' } });

  await sendMessage(user, 'Key change');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Key change');
});

test('disables the presets without a connection, and says why', async () => {
  await renderScreen(StageMessageForm);

  expect(screen.getByRole('switch', { name: 'Last time' })).toBeDisabled();
  expect(screen.getByText('Stage messages need a connection.')).toBeOnTheScreen();
});

test('warns when no stage display is online', async () => {
  await renderScreen(StageMessageForm, {
    liveUpdate: {},
    presence: { displays: [{ role: 'main', online: true }] },
  });

  expect(screen.getByText(/No stage display is online/)).toBeOnTheScreen();
});
