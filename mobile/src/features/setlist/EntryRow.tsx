import { useUploadStatus } from '@versicle/core/media';
import type { SetlistEntry } from '@versicle/core/setlist';
import { useEntrySummary } from '@versicle/core/setlistEditor';
import { fontFamilies } from '@versicle/native-ui/text';
import TimerIcon from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, IconTile, KeyBadge, ListRow, SongTile, Text, type ListRowProps } from '../../ui';
import { MediaTile } from '../media/MediaThumbnail';

interface EntryRowProps extends Omit<ListRowProps, 'title'> {
  entry: SetlistEntry;
}

export function EntryRow({ entry, trailing, ...rowProps }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['setlist', 'common']);
  const { isLive, description } = useEntrySummary(entry);
  const upload = useUploadStatus(entry.mediaSlide);
  const retryButton = upload?.retryUpload && (
    <Chip label={t('common:retry')} onPress={upload.retryUpload} />
  );
  return (
    <ListRow
      title={entry.title}
      subtitle={
        <Text variant="caption" color={retryButton ? 'error' : 'textMuted'}>
          {isLive && (
            <Text variant="caption" color="primary" style={styles.live}>
              {t('live')}
            </Text>
          )}
          {isLive && ' · '}
          {upload?.text ?? description}
        </Text>
      }
      leading={<EntryTile entry={entry} />}
      accessory={<KeyBadge musicalKey={entry.key} />}
      trailing={
        retryButton ? (
          <>
            {retryButton}
            {trailing}
          </>
        ) : (
          trailing
        )
      }
      isHighlighted={isLive}
      {...rowProps}
    />
  );
}

function EntryTile({ entry }: { entry: SetlistEntry }): ReactElement {
  if (entry.song) {
    return <SongTile sections={entry.song.sections} />;
  }
  if (entry.mediaSlide) {
    return <MediaTile mediaSlide={entry.mediaSlide} />;
  }
  return <IconTile icon={entry.timer ? TimerIcon : Type} />;
}

const styles = StyleSheet.create({ live: { fontFamily: fontFamilies.bold } });
