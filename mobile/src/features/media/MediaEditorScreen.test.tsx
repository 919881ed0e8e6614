import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { buildMediaSlide } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { MediaEditorScreen } from './MediaEditorScreen';

const image = {
  storageKey: 'a',
  kind: 'image',
  name: 'Harvest lunch.png',
  mimeType: 'image/png',
  sizeBytes: 20 * 2 ** 20,
};

async function pickFile(file) {
  const view = await renderScreen(MediaEditorScreen, { params: {} });
  view.platform.state.mediaFileToPick = file;
  await view.user.press(screen.getByRole('button', { name: /Choose an image or video/ }));
  return view;
}

test('saves a picked image with its fit and auto-advance', async () => {
  const { user, store } = await pickFile(image);

  await user.press(screen.getByRole('tab', { name: 'Fill the screen' }));
  await user.type(screen.getByLabelText('Auto-advance (seconds)'), '10');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(recordSelectors.mediaSlides.selectAll(store.getState())).toMatchObject([
    { title: 'Harvest lunch', kind: 'image', fit: 'cover', autoAdvanceSec: 10 },
  ]);
});

test.each([
  [{ sizeBytes: image.sizeBytes + 1 }, /too big/],
  [{ kind: 'video', mimeType: 'video/mp4', sizeBytes: 200 * 2 ** 20 + 1 }, /too big/],
  [{ mimeType: 'image/svg+xml' }, /can’t show that file/],
])('refuses a file with %j', async (changes, expected) => {
  await pickFile({ ...image, ...changes });

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('asks for a file before saving', async () => {
  const { user } = await pickFile(null);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose an image or video first.');
});

test('keeps the local copy of a saved slide for its upload', async () => {
  const { user, platform } = await pickFile(image);
  const deleteFile = jest.spyOn(platform.mediaFiles, 'deleteFile');

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.unmountAsync();

  expect(deleteFile).not.toHaveBeenCalled();
});

test('deletes the local copy of a file that is not saved', async () => {
  const { platform } = await pickFile(image);
  const deleteFile = jest.spyOn(platform.mediaFiles, 'deleteFile');

  await screen.unmountAsync();

  expect(deleteFile).toHaveBeenCalledWith(image);
});

test('offers no Delete to a volunteer', async () => {
  const records = { mediaSlides: [buildMediaSlide({ id: 'welcome' })] };

  await renderScreen(MediaEditorScreen, {
    role: 'volunteer',
    records,
    params: { mediaSlideId: 'welcome' },
  });

  expect(screen.getByRole('heading', { name: 'Edit image' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
