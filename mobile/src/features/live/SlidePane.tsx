import { useEntryDetails, useViewedEntry } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import { colors, spacing } from '@versicle/core/theme';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../ui';
import { EmptySetlist } from './EmptySetlist';
import { SlideGrid } from './SlideGrid';

interface SlidePaneProps {
  columnCount: number;
  hasHeading: boolean;
}

function EntryHeading({ entry }: { entry: SetlistEntry }): ReactElement {
  const details = useEntryDetails(entry);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" numberOfLines={1}>
        {entry.title}
      </Text>
      {details !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
      )}
    </View>
  );
}

/** The cards of the viewed item. */
export function SlidePane({ columnCount, hasHeading }: SlidePaneProps): ReactElement {
  const { t } = useTranslation('live');
  const { viewedEntry, canReturnToLive, returnToLive } = useViewedEntry();
  if (viewedEntry === undefined) {
    return <EmptySetlist />;
  }
  return (
    <View style={styles.pane}>
      {hasHeading && <EntryHeading entry={viewedEntry} />}
      {/* The key resets the scroll offset and cancels a press that began on another item's card. */}
      <SlideGrid key={viewedEntry.item.id} entry={viewedEntry} columnCount={columnCount} />
      {canReturnToLive && (
        <Button
          label={t('returnToLive')}
          size="small"
          icon={Radio}
          style={styles.returnButton}
          onPress={returnToLive}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.md },
  heading: { minHeight: 48, justifyContent: 'center' },
  returnButton: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    boxShadow: `0 4px 18px ${colors.black}`,
  },
});
