import { useNavigation } from '@react-navigation/native';
import { useSongUses, type SongUses } from '@versicle/core/report';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListRow,
  LoadingState,
  Notice,
  RowList,
  Screen,
  SectionLabel,
} from '../../ui';
import type { ReportParamList } from './screens';
import { UnnumberedNotice } from './UnnumberedNotice';

function DateList({ uses, loadError, reload }: SongUses): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  if (uses === undefined) {
    return loadError === undefined ? (
      <LoadingState />
    ) : (
      <ErrorState title={t('loadFailed')} message={loadError} onRetry={reload} />
    );
  }
  return (
    <RowList
      rows={uses}
      query=""
      keyExtractor={use => use.id}
      renderItem={({ item: use }) => (
        <ListRow
          title={use.date}
          subtitle={use.roomName}
          trailing={
            <IconButton
              icon={Trash2}
              label={use.removeLabel}
              variant="muted"
              onPress={use.removeUse}
            />
          }
        />
      )}
      emptyState={
        <EmptyState icon={CalendarX} title={t('noUsesTitle')} message={t('noUsesMessage')}>
          <Button label={t('backToReport')} variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      }
    />
  );
}

export function SongUsesScreen({ route }: ScreenProps<ReportParamList, 'SongUses'>): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { row, filter } = route.params;
  const songUses = useSongUses(row, filter);
  const { song, subtitle, summary } = songUses;
  return (
    <Screen
      isScrollable={false}
      header={<Header title={row.title} subtitle={subtitle} onBack={navigation.goBack} />}
    >
      {song ? (
        <UnnumberedNotice songs={song.ccliNumber ? [] : [song]} message={t('unnumberedSong')} />
      ) : (
        <Notice message={t('deletedSong')} />
      )}
      <SectionLabel>{summary}</SectionLabel>
      <DateList {...songUses} />
    </Screen>
  );
}
