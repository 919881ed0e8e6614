import { FlashList } from '@shopify/flash-list';
import { useUploadStatus, type MediaLibraryRow } from '@versicle/core/media';
import { useAddToSetlist } from '@versicle/core/setlistEditor';
import type { TimerLibraryRow } from '@versicle/core/timers';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import TimerIcon from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  commonStyles,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  ListSeparator,
  SCREEN_GAP,
  Text,
} from '../../ui';
import { MediaTile } from './MediaThumbnail';

type Row = MediaLibraryRow | TimerLibraryRow;

function ContentRow({ row, onOpen }: { row: Row; onOpen: (row: Row) => void }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const addToSetlist = useAddToSetlist();
  const mediaSlide = row.kind === 'timer' ? undefined : row.mediaSlide;
  const upload = useUploadStatus(mediaSlide);
  return (
    <ListRow
      title={row.title}
      subtitle={
        <Text variant="caption" color={upload?.retryUpload ? 'error' : 'textMuted'}>
          {upload?.text ?? row.description}
        </Text>
      }
      leading={
        mediaSlide ? (
          <MediaTile mediaSlide={mediaSlide} />
        ) : (
          <IconTile icon={row.kind === 'timer' ? TimerIcon : Type} />
        )
      }
      trailing={
        upload?.retryUpload ? (
          <Button
            variant="secondary"
            size="small"
            label={t('common:retry')}
            onPress={upload.retryUpload}
          />
        ) : (
          <IconButton
            icon={Plus}
            label={t('addToSetlist', { title: row.title })}
            onPress={() => addToSetlist(row.kind, row.id)}
          />
        )
      }
      onPress={() => onOpen(row)}
    />
  );
}

interface ContentListProps {
  rows: Row[];
  onOpen: (row: Row) => void;
  /** Buttons that stay below the list. */
  children: ReactNode;
}

/** The list of the Library's Media and Timers segments. */
export function ContentList({ rows, onOpen, children }: ContentListProps): ReactElement {
  const { t } = useTranslation('media');
  if (rows.length === 0) {
    return <EmptyState icon={Search} title={t('noMatchesTitle')} message={t('noMatchesMessage')} />;
  }
  return (
    <View style={styles.segment}>
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListSeparator}
        renderItem={({ item }) => <ContentRow row={item} onOpen={onOpen} />}
      />
      <View style={commonStyles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, gap: SCREEN_GAP } });
