import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

const CELL_SIZE = 10;
const LIGHT_COLOR = '#868686';
const DARK_COLOR = '#757575';

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard(): ReactElement {
  const patternId = useId();
  const cell = { width: CELL_SIZE, height: CELL_SIZE, fill: DARK_COLOR };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: LIGHT_COLOR }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={2 * CELL_SIZE}
            height={2 * CELL_SIZE}
          >
            <Rect {...cell} />
            <Rect {...cell} x={CELL_SIZE} y={CELL_SIZE} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
