import type { MenuAction } from '@versicle/core/feedback';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionSheet } from './ActionSheet';
import type { SheetState } from './useSheet';

const iconsByActionId = {
  add: Plus,
  append: ListPlus,
  delete: Trash,
  duplicate: Copy,
  edit: Pencil,
  export: Share,
  makeDefault: Star,
  moveDown: ArrowDown,
  moveEarlier: ArrowLeft,
  moveLater: ArrowRight,
  moveUp: ArrowUp,
  options: StickyNote,
  replace: ListRestart,
  savePlaylist: ListMusic,
};

interface MenuSheetProps {
  sheet: Pick<SheetState<unknown>, 'isVisible' | 'close'>;
  title: string;
  actions: MenuAction[];
}

/** An ActionSheet that `sheet` controls, with icons for the common action ids. */
export function MenuSheet({ sheet, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <ActionSheet
      {...sheetProps}
      icons={iconsByActionId}
      isVisible={sheet.isVisible}
      onClose={sheet.close}
    />
  );
}
