import { render, screen } from '@testing-library/react-native';
import type { TextProps } from '@versicle/native-ui/text';
import { Dimensions, Platform } from 'react-native';
import { Text } from './Text';

const style = { fontSize: 10, lineHeight: 20 };

function renderOnAndroid(fontScale: number, props?: TextProps) {
  jest.replaceProperty(Platform, 'OS', 'android');
  Dimensions.set({ window: { width: 360, height: 740, scale: 3, fontScale } });
  render(
    <Text maxFontSizeMultiplier={1.5} style={style} {...props}>
      Chorus
    </Text>,
  );
  return screen.getByText('Chorus');
}

afterEach(() => jest.restoreAllMocks());

test('limits the line height together with the font size on Android', () => {
  expect(renderOnAndroid(2)).toHaveStyle({ fontSize: 15, lineHeight: 30 });
});

test('stops Android from scaling limited text a second time', () => {
  expect(renderOnAndroid(2)).toHaveProp('allowFontScaling', false);
});

test('leaves scaling to Android below the limit', () => {
  expect(renderOnAndroid(1.3)).toHaveStyle(style);
});

test('does not scale text whose allowFontScaling is false', () => {
  expect(renderOnAndroid(2, { allowFontScaling: false })).toHaveStyle(style);
});
