import { usePlatform } from '@versicle/core/platform';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useItemOptions, type ItemList } from '@versicle/core/setlistEditor';
import { colors, sizes, spacing } from '@versicle/core/theme';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {
  BOTTOM_FADE_HEIGHT,
  BottomFade,
  commonStyles,
  useSheet,
  type ListRowProps,
} from '../../ui';
import { EntryRow } from './EntryRow';
import { ItemOptionsSheet } from './ItemOptionsSheet';

interface SortableItemListProps {
  list: ItemList;
  viewedItemId?: string | null;
  /** Handles a tap. The item's options then open on a long press only. */
  onOpenItem?: (itemId: string) => void;
}

/** The rows of a setlist or playlist, which are dragged by their handles. */
export function SortableItemList({
  list,
  viewedItemId,
  onOpenItem,
}: SortableItemListProps): ReactElement {
  const { triggerHaptic } = usePlatform();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const optionsSheet = useSheet<string>();
  const optionsEntry = list.entries.find(entry => entry.item.id === optionsSheet.value);

  return (
    <View style={commonStyles.fill}>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Sortable.Grid
          data={list.entries}
          keyExtractor={entry => entry.item.id}
          renderItem={({ item: entry }) => (
            <DraggableRow
              list={list}
              entry={entry}
              style={entry.item.id === viewedItemId && styles.viewed}
              onPress={() => (onOpenItem ?? optionsSheet.open)(entry.item.id)}
              onLongPress={() => optionsSheet.open(entry.item.id)}
            />
          )}
          customHandle
          rowGap={spacing.sm}
          overDrag="vertical"
          activeItemScale={1}
          dragActivationDelay={0}
          // By default, moving 5 points within the first frame cancels the drag.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollViewRef}
          onDragStart={() => triggerHaptic?.()}
          onDragEnd={({ key, toIndex }) => list.moveItem(key, toIndex)}
        />
      </Animated.ScrollView>
      <BottomFade />
      {optionsEntry && <ItemOptionsSheet sheet={optionsSheet} list={list} entry={optionsEntry} />}
    </View>
  );
}

interface DraggableRowProps extends Pick<ListRowProps, 'style' | 'onPress' | 'onLongPress'> {
  list: ItemList;
  entry: SetlistEntry;
}

function DraggableRow({ list, entry, ...rowProps }: DraggableRowProps): ReactElement {
  const { t } = useTranslation('setlist');
  const { moveUp, moveDown } = useItemOptions(list, entry);
  const moveActions = [moveUp, moveDown].filter(action => !action.isDisabled);
  const handle = (
    <Sortable.Handle style={styles.handleOffset}>
      <View
        accessible
        role="img"
        aria-label={t('reorder', { title: entry.title })}
        accessibilityActions={moveActions.map(({ id, label }) => ({ name: id, label }))}
        onAccessibilityAction={event =>
          moveActions.find(({ id }) => id === event.nativeEvent.actionName)?.onSelect()
        }
        style={[commonStyles.centered, styles.handle]}
      >
        <GripVertical size={20} color={colors.textMuted} />
      </View>
    </Sortable.Handle>
  );
  return <EntryRow {...rowProps} entry={entry} trailing={handle} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_FADE_HEIGHT },
  viewed: { backgroundColor: colors.surfaceElevated },
  handleOffset: { marginHorizontal: -spacing.sm },
  handle: { width: sizes.touchTarget, height: sizes.button },
});
