import { getContrastColor, parseBackground } from '@versicle/core/output';
import type { StyleOption } from '@versicle/core/styles';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatGradient } from '../../../output';
import previewStyles from './RoomPreview.module.css';
import styles from './Swatch.module.css';

/** `value` is a colour or another value of a style's `bg`. Null leaves the swatch empty. */
interface SwatchProps extends StyleOption<string | null> {
  shape: 'circle' | 'tile';
  icon?: LucideIcon;
}

export function Swatch({ shape, value, icon: Icon, ...option }: SwatchProps): ReactElement {
  const background = value === null ? null : parseBackground(value);
  const isTransparent = background?.kind === 'transparent';
  return (
    <button
      type="button"
      title={option.label}
      aria-label={option.label}
      aria-pressed={option.isSelected}
      className={clsx(styles.swatch, styles[shape], isTransparent && previewStyles.checkerboard)}
      style={background?.kind === 'fill' ? { background: formatGradient(background.gradient) } : {}}
      onClick={option.onSelect}
    >
      {Icon && <Icon size={20} color={value === null ? undefined : getContrastColor(value)} />}
    </button>
  );
}
