import { colors, radii, sizes } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A decorative inset square that centres and clips `children`. */
export function Tile({
  size = sizes.tile,
  children,
}: {
  size?: number;
  children: ReactNode;
}): ReactElement {
  const borderRadius = (size * radii.tile) / sizes.tile;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius }]}>
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  icon: Icon,
  color = 'textMuted',
  size = sizes.tile,
}: IconTileProps): ReactElement {
  return (
    <Tile size={size}>
      <Icon size={Math.round(size * 0.43)} color={colors[color]} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
});
