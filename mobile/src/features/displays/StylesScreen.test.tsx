import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { renderScreen } from '../../testing';
import { StylesScreen } from './StylesScreen';

async function renderStyles(options) {
  const { user, store } = await renderScreen(StylesScreen, options);
  return {
    user,
    selectOption: name => user.press(screen.getByRole('radio', { name })),
    getSavedStyles: () => recordSelectors.styles.selectAll(store.getState()),
  };
}

test('saves a change for the selected role only', async () => {
  const { user, selectOption, getSavedStyles } = await renderStyles();

  await user.press(screen.getByRole('tab', { name: 'Stream' }));
  await selectOption('Upper third');

  expect(getSavedStyles()).toMatchObject([{ role: 'stream', lowerThirdPosition: 'top' }]);
});

test('warns about dark text on a dark background', async () => {
  const { selectOption } = await renderStyles();

  await selectOption('Ink');

  expect(screen.getByText('The words may be hard to read on this background.')).toBeVisible();
});

test('refuses an invalid colour code', async () => {
  const { user, selectOption } = await renderStyles();
  await selectOption('Another text colour');

  await user.paste(await screen.findByLabelText('Colour code'), 'orange');
  await user.press(screen.getByRole('button', { name: 'Use this colour' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Use six characters/);
});

test('uses a library image as the background', async () => {
  const mediaSlides = [{ id: 'media-1', kind: 'image', title: 'Sunrise', storagePath: '' }];
  const { user, selectOption, getSavedStyles } = await renderStyles({ records: { mediaSlides } });
  await selectOption('Image or video');

  await user.press(await screen.findByRole('radio', { name: /Sunrise/ }));

  expect(getSavedStyles()).toMatchObject([{ bg: 'media:media-1' }]);
});

test('undoes a reset', async () => {
  const { user, selectOption, getSavedStyles } = await renderStyles();
  await selectOption('Serif');
  await user.press(screen.getByRole('button', { name: 'Reset to default' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(getSavedStyles()).toMatchObject([{ font: 'serif' }]);
});
