import { useViewedEntry } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import { colors, spacing } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Timer from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, commonStyles } from '../../ui';
import { useScrollIntoView } from './useScrollIntoView';

function getEntryIcon({ item, mediaSlide }: SetlistEntry): LucideIcon | undefined {
  const media = mediaSlide?.kind === 'video' ? Film : Image;
  return { song: undefined, text: Type, timer: Timer, media }[item.kind];
}

/** One chip per setlist item. A chip opens the item for viewing and never changes the displays. */
export function SetlistRail(): ReactElement {
  const { t } = useTranslation('live');
  const { entries, viewedEntry, liveEntry, openItem } = useViewedEntry();
  const { scrollViewProps, contentRef, targetRef } = useScrollIntoView(viewedEntry?.item.id, 'x');
  return (
    <ScrollView {...scrollViewProps} showsHorizontalScrollIndicator={false} style={styles.rail}>
      <View
        ref={contentRef}
        role="radiogroup"
        aria-label={t('tabs.Setlist')}
        collapsable={false}
        style={[commonStyles.row, styles.content]}
      >
        {entries.map(entry => {
          const isLive = entry === liveEntry;
          return (
            <View
              key={entry.item.id}
              ref={entry === viewedEntry ? targetRef : undefined}
              collapsable={false}
              style={styles.chip}
            >
              <Chip
                label={entry.title}
                aria-label={isLive ? t('liveItem', { title: entry.title }) : entry.title}
                icon={getEntryIcon(entry)}
                // Every chip has a dot, so that its width does not change when it goes live.
                dotColor={isLive ? colors.primary : colors.track}
                isSelected={entry === viewedEntry}
                selectionTone={isLive ? 'primary' : 'neutral'}
                onPress={() => openItem(entry.item.id)}
              />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenMargin, marginTop: -3 },
  content: { paddingHorizontal: spacing.screenMargin, paddingVertical: 3 },
  chip: { maxWidth: 230 },
});
