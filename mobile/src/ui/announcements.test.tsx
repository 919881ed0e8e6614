import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice, TextField } from '.';
import { renderScreen } from '../testing';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('speaks the error of a field after its label', async () => {
  await renderScreen(() => <TextField label="Title" error="Enter a title" />);

  expect(announce.mock.calls).toEqual([['Title: Enter a title']]);
});

test('speaks an error notice', async () => {
  await renderScreen(() => <Notice tone="error" message="Wrong password" />);

  expect(announce.mock.calls).toEqual([['Wrong password']]);
});

test('does not speak a neutral notice', async () => {
  await renderScreen(() => <Notice message="No stage monitor is connected" />);

  expect(announce).not.toHaveBeenCalled();
});

test('speaks a toast', async () => {
  const { feedback } = await renderScreen(() => null);

  act(() => feedback.showToast({ message: 'Removed' }));

  expect(announce.mock.calls).toEqual([['Removed']]);
});
