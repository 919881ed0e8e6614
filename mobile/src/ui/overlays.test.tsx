import { act, screen, waitFor } from '@testing-library/react-native';
import { useFeedback } from '@versicle/core/feedback';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet, Button, Text } from '.';
import { renderScreen } from '../testing';

function SongOptions() {
  const { confirm } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const deleteSong = async () =>
    setIsDeleted(await confirm({ title: 'Delete this song?', confirmLabel: 'Delete song' }));
  return (
    <>
      <Text>{isDeleted ? 'Deleted' : 'Kept'}</Text>
      <Button label="Options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title="Amazing Grace"
        actions={[{ id: 'delete', label: 'Delete', onSelect: deleteSong }]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

async function pressButtons(names) {
  const { user } = await renderScreen(SongOptions);
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

test('hides the screen from screen readers while a sheet is open', async () => {
  await pressButtons(['Options']);

  expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
});

test('moves the screen reader focus to the title of a sheet', async () => {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await pressButtons(['Options']);

  await waitFor(() => expect(sendEvent).toHaveBeenCalledTimes(1));
  const [target, eventType] = sendEvent.mock.calls[0];
  expect([target.props.children, eventType]).toEqual(['Amazing Grace', 'focus']);
});

test('opens a confirmation while a sheet is closing', async () => {
  await pressButtons(['Options', 'Delete', 'Delete song']);

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

test('resolves a cancelled confirmation to false', async () => {
  await pressButtons(['Options', 'Delete', 'Cancel']);

  expect(await screen.findByText('Kept')).toBeOnTheScreen();
});

test('dismisses a toast when its action runs', async () => {
  const { user, feedback } = await renderScreen(SongOptions);
  const onSelect = jest.fn();
  act(() => feedback.showToast({ message: 'Removed', action: { label: 'Undo', onSelect } }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onSelect).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
