import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ListRow, Text } from '.';
import { renderScreen } from '../testing';

async function renderRow(fontScale: number) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 3, fontScale } });
  await renderScreen(() => (
    <ListRow
      title="Blessed Assurance"
      leading={<Text>Tile</Text>}
      checkMark={<Text>Checked</Text>}
    />
  ));
}

test('keeps a row’s title on one line at the default font scale', async () => {
  await renderRow(1);

  expect(screen.getByText('Blessed Assurance')).toHaveProp('numberOfLines', 1);
});

test('wraps a row’s title at a large font scale', async () => {
  await renderRow(2);

  expect(screen.getByText('Blessed Assurance')).toHaveProp('numberOfLines', 3);
});

test('hides a row’s tile at a large font scale', async () => {
  await renderRow(2);

  expect(screen.queryByText('Tile')).toBeNull();
});

test('keeps a row’s check mark at a large font scale', async () => {
  await renderRow(2);

  expect(screen.getByText('Checked')).toBeOnTheScreen();
});
