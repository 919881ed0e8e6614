import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import { SortableContext, sortableKeyboardCoordinates, useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import clsx from 'clsx';
import { GripVertical } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './SortableList.module.css';

const pointerOptions = { activationConstraint: { distance: 4 } };
const keyboardOptions = { coordinateGetter: sortableKeyboardCoordinates };

interface SortableListProps {
  /** The ids of the SortableItems in `children`, in order. */
  ids: string[];
  onMove: (move: { id: string; fromIndex: number; toIndex: number }) => void;
  children: ReactNode;
}

/** Lets the pointer or the keyboard reorder SortableItems, and announces each step. */
export function SortableList({ ids, onMove, children }: SortableListProps): ReactElement {
  const { t } = useTranslation('setlist');
  const sensors = useSensors(
    useSensor(PointerSensor, pointerOptions),
    useSensor(KeyboardSensor, keyboardOptions),
  );
  const getIndex = (id: UniqueIdentifier): number => ids.indexOf(String(id));

  function describePosition(key: 'moved' | 'dropped', id: UniqueIdentifier): string {
    return t(`drag.${key}`, { number: getIndex(id) + 1, total: ids.length });
  }

  const announcements: Announcements = {
    onDragStart: ({ active }) => describePosition('moved', active.id),
    onDragOver: ({ active, over }) => describePosition('moved', (over ?? active).id),
    onDragEnd: ({ active, over }) => describePosition('dropped', (over ?? active).id),
    onDragCancel: () => t('drag.cancelled'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: t('drag.instructions') },
      }}
      onDragEnd={({ active, over }) =>
        over &&
        onMove({
          id: String(active.id),
          fromIndex: getIndex(active.id),
          toIndex: getIndex(over.id),
        })
      }
    >
      <SortableContext items={ids}>{children}</SortableContext>
    </DndContext>
  );
}

interface SortableItemProps {
  id: string;
  /** Names the item in the label of its drag handle. */
  title: string;
  renderContent: (dragHandle: ReactElement) => ReactNode;
}

export function SortableItem({ id, title, renderContent }: SortableItemProps): ReactElement {
  const { t } = useTranslation('setlist');
  const {
    attributes,
    listeners,
    isDragging,
    setActivatorNodeRef,
    setNodeRef,
    transform,
    transition,
  } = useSortable({ id });
  const dragHandle = (
    <button
      ref={setActivatorNodeRef}
      type="button"
      aria-label={t('reorder', { title })}
      className={styles.handle}
      {...attributes}
      {...listeners}
    >
      <GripVertical size={18} />
    </button>
  );
  return (
    <li
      ref={setNodeRef}
      className={clsx(styles.item, isDragging && styles.dragging)}
      style={{ transform: CSS.Translate.toString(transform), transition }}
    >
      {renderContent(dragHandle)}
    </li>
  );
}
