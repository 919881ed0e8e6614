import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A decorative status or section marker. Adjacent text must carry the same information. */
export function Dot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
