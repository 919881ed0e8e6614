import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconTile, ListRow, type ListRowProps } from '../../ui';

export function NavigationRow({
  icon,
  ...rowProps
}: ListRowProps & { icon: LucideIcon }): ReactElement {
  return <ListRow leading={<IconTile icon={icon} />} hasChevron {...rowProps} />;
}
