import { radii, sectionColors, sizes } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tile } from './IconTile';

const BAR_WIDTHS = ['100%', '72%', '88%', '56%'] as const;

interface SongTileProps {
  sections: readonly { type: keyof typeof sectionColors }[];
  size?: number;
}

/** Shows the colours of the first four `sections`. */
export function SongTile({ sections, size = sizes.tile }: SongTileProps): ReactElement {
  return (
    <Tile size={size}>
      <View style={{ width: size * 0.61, gap: Math.round(size * 0.065) }}>
        {sections.slice(0, BAR_WIDTHS.length).map((section, index) => (
          <View
            key={index}
            style={{
              width: BAR_WIDTHS[index],
              height: Math.round(size * 0.087),
              borderRadius: radii.pill,
              backgroundColor: sectionColors[section.type],
            }}
          />
        ))}
      </View>
    </Tile>
  );
}
