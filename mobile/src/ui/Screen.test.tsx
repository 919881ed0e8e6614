import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { Header, Screen } from '.';
import { renderScreen } from '../testing';

async function openKeyboard(windowSize) {
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  await renderScreen(() => <Screen header={<Header title="Edit song" />} />);
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 180 } }),
  );
}

test('hides the header while the keyboard is open in landscape', async () => {
  await openKeyboard({ width: 844, height: 390 });

  expect(screen.queryByRole('heading', { name: 'Edit song' })).toBeNull();
});

test('keeps the header while the keyboard is open in portrait', async () => {
  await openKeyboard({ width: 390, height: 844 });

  expect(screen.getByRole('heading', { name: 'Edit song' })).toBeVisible();
});
