import { colors, sectionColors } from '@versicle/core/theme';
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import styles from './Tile.module.css';

const SONG_BAR_WIDTHS = ['100%', '72%', '88%', '56%'];
const LOGO_BARS = [
  { width: '100%', background: sectionColors.verse },
  { width: '70%', background: sectionColors.chorus },
  { width: '38%', background: colors.primary },
];

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <span className={clsx(styles.tile, styles.centered)}>
      <Icon size="0.44em" />
    </span>
  );
}

/** Shows the colours of a song's first four sections. */
export function SongTile({
  sections,
}: {
  sections: readonly { type: keyof typeof sectionColors }[];
}): ReactElement {
  return (
    <span className={styles.tile}>
      {sections.slice(0, SONG_BAR_WIDTHS.length).map(({ type }, index) => (
        <span
          key={index}
          className={styles.bar}
          style={{ width: SONG_BAR_WIDTHS[index], background: sectionColors[type] }}
        />
      ))}
    </span>
  );
}

export function LogoTile({ size }: { size: number }): ReactElement {
  return (
    <span className={clsx(styles.tile, styles.centered)} style={{ fontSize: size }}>
      {LOGO_BARS.map(bar => (
        <span key={bar.width} className={styles.bar} style={bar} />
      ))}
    </span>
  );
}
