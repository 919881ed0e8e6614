import { useUploadStatus, type MediaLibraryRow } from '@versicle/core/media';
import { useAddToSetlist } from '@versicle/core/setlistEditor';
import type { TimerLibraryRow } from '@versicle/core/timers';
import Plus from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, commonStyles, IconButton, IconTile, ListRow, RowList, Text } from '../../ui';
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
  query: string;
  emptyState: ReactElement;
  onOpen: (row: Row) => void;
  /** Buttons that stay below the rows. */
  children: ReactNode;
}

/** The list of the Library's Media and Timers segments. */
export function ContentList({ onOpen, children, ...listProps }: ContentListProps): ReactElement {
  return (
    <>
      <RowList
        {...listProps}
        keyExtractor={row => row.id}
        renderItem={({ item }) => <ContentRow row={item} onOpen={onOpen} />}
      />
      {listProps.rows.length > 0 && <View style={commonStyles.buttonRow}>{children}</View>}
    </>
  );
}
