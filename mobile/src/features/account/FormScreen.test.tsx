import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderScreen } from '../../testing';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SignUpScreen } from './SignUpScreen';

async function openKeyboard() {
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 440 } }),
  );
}

test('hides a form’s introduction while the keyboard is open', async () => {
  await renderScreen(SignUpScreen);
  await openKeyboard();

  expect(
    screen.getByText('Keep your songs safe', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

test('keeps the deletion warning while the keyboard is open', async () => {
  await renderScreen(DeleteAccountScreen);
  await openKeyboard();

  expect(screen.getByText('This can’t be undone.')).toBeVisible();
});
