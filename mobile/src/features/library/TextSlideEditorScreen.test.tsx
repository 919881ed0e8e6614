import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { renderScreen } from '../../testing';
import { TextSlideEditorScreen } from './TextSlideEditorScreen';

async function submitNotice(autoAdvanceText) {
  const { user, store } = await renderScreen(TextSlideEditorScreen);
  await user.paste(screen.getByLabelText('Title'), 'Notices');
  await user.paste(screen.getByLabelText('Text'), 'Coffee in the hall');
  await user.paste(screen.getByLabelText('Auto-advance'), autoAdvanceText);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return recordSelectors.textSlides.selectAll(store.getState());
}

test('saves a text slide with its auto-advance time', async () => {
  expect(await submitNotice('10')).toMatchObject([
    { text: 'Coffee in the hall', autoAdvanceSec: 10 },
  ]);
});

test('refuses an auto-advance time above 600 seconds', async () => {
  expect(await submitNotice('601')).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent('Use 1 to 600 seconds.');
});
