import {
  useArrangementMenu,
  useSectionReferences,
  type NamePrompt,
  type SectionReference,
  type SongFormState,
} from '@versicle/core/songEditor';
import { colors, radii, sectionColors, sizes, spacing } from '@versicle/core/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { usePlatform } from '@versicle/core/platform';
import {
  BAR_MAX_FONT_SCALE,
  Card,
  Chip,
  commonStyles,
  Field,
  IconButton,
  MenuSheet,
  NameSheet,
  Text,
  Touchable,
  useSheet,
} from '../../ui';
import { SectionChipSheet } from './SectionChipSheet';

const DRAG_DELAY_MS = 220;

/** The arrangement builder. A tap on a chip opens its menu, and a long press drags it. */
export function ArrangementCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { triggerHaptic } = usePlatform();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const nameSheet = useSheet<NamePrompt>();
  const referenceSheet = useSheet<SectionReference>();
  const menuSheet = useSheet();
  const addSheet = useSheet();
  const { arrangement, actions, error } = useArrangementMenu(editor, nameSheet.open);
  const { references, addActions, moveReference } = useSectionReferences(editor, arrangement);

  return (
    <Card style={[commonStyles.floating, styles.card]}>
      <View style={commonStyles.row}>
        <Text
          role="heading"
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('arrangement')}
        </Text>
        <Touchable
          aria-label={t('arrangementNamed', { name: arrangement.name })}
          style={styles.menuButton}
          onPress={menuSheet.open}
        >
          <Text variant="captionBold" numberOfLines={1} style={commonStyles.shrink}>
            {arrangement.name}
          </Text>
          <ChevronDown size={18} color={colors.textMuted} />
        </Touchable>
      </View>
      <Field label={t('arrangement')} isLabelHidden error={error}>
        <Animated.ScrollView ref={scrollRef} nestedScrollEnabled style={styles.chips}>
          <Sortable.Flex
            scrollableRef={scrollRef}
            customHandle
            gap={6}
            dragActivationDelay={DRAG_DELAY_MS}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ fromIndex, toIndex }) => moveReference(fromIndex, toIndex)}
          >
            {references.map(reference => (
              <Sortable.Handle key={reference.id}>
                <Chip
                  aria-label={reference.accessibleName}
                  label={reference.label}
                  fillColor={sectionColors[reference.sectionType]}
                  delayLongPress={DRAG_DELAY_MS}
                  onLongPress={() => triggerHaptic?.()}
                  onPress={() => referenceSheet.open(reference)}
                />
              </Sortable.Handle>
            ))}
            <Sortable.Handle key="add" mode="fixed-order">
              <IconButton
                icon={Plus}
                label={t('addToArrangement')}
                hitSlop={3}
                style={styles.addButton}
                onPress={addSheet.open}
              />
            </Sortable.Handle>
          </Sortable.Flex>
        </Animated.ScrollView>
      </Field>
      <MenuSheet sheet={menuSheet} title={t('arrangements')} actions={actions} />
      <MenuSheet
        sheet={referenceSheet}
        title={referenceSheet.value?.label ?? ''}
        actions={referenceSheet.value?.actions ?? []}
      />
      <SectionChipSheet sheet={addSheet} title={t('addToArrangement')} actions={addActions} />
      <NameSheet sheet={nameSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, borderRadius: radii.dock },
  menuButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // Three and a half rows, so that a cut-off row shows that the chips scroll.
  chips: { maxHeight: 150 },
  addButton: { height: 38 },
});
