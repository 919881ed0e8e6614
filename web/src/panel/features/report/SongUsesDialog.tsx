import {
  useSongUses,
  type ReportFilter,
  type ReportRow,
  type SongUses,
} from '@versicle/core/report';
import { CalendarX, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dialog,
  EmptyState,
  ErrorState,
  IconButton,
  IconTile,
  ListRow,
  LoadingState,
  Notice,
  Stack,
  Text,
} from '../../ui';
import { UnnumberedNotice } from './UnnumberedNotice';

function DateList({ uses, loadError, reload }: SongUses): ReactElement {
  const { t } = useTranslation('report');
  if (uses === undefined) {
    return loadError ? <ErrorState message={loadError} onRetry={reload} /> : <LoadingState />;
  }
  if (uses.length === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={CalendarX} />}
        title={t('noUsesTitle')}
        message={t('noUsesMessage')}
      />
    );
  }
  return (
    <Stack gap="sm">
      {uses.map(({ id, date, roomName, removeLabel, removeUse }) => (
        <ListRow
          key={id}
          title={date}
          subtitle={roomName}
          trailing={
            <IconButton variant="plain" icon={Trash2} label={removeLabel} onClick={removeUse} />
          }
        />
      ))}
    </Stack>
  );
}

interface SongUsesDialogProps {
  row: ReportRow;
  filter: ReportFilter;
  onClose: () => void;
}

export function SongUsesDialog({ row, filter, onClose }: SongUsesDialogProps): ReactElement {
  const { t } = useTranslation('report');
  const songUses = useSongUses(row, filter);
  const { song } = songUses;
  return (
    <Dialog title={row.title} description={songUses.subtitle} onClose={onClose}>
      {song ? (
        <UnnumberedNotice songs={song.ccliNumber ? [] : [song]}>
          {t('unnumberedSong')}
        </UnnumberedNotice>
      ) : (
        <Notice>{t('deletedSong')}</Notice>
      )}
      <Text variant="overline">{songUses.summary}</Text>
      <DateList {...songUses} />
    </Dialog>
  );
}
