import { useNavigation } from '@react-navigation/native';
import { useTimerLibrary } from '@versicle/core/timers';
import Plus from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, commonStyles, EmptyState } from '../../ui';
import { ContentList } from './ContentList';

export function TimersSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('timers');
  const navigation = useNavigation();
  const rows = useTimerLibrary(query);
  const openEditor = (timerId?: string): void => navigation.navigate('TimerEditor', { timerId });

  const emptyState = (
    <EmptyState icon={TimerIcon} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button icon={Plus} label={t('newTimer')} onPress={() => openEditor()} />
    </EmptyState>
  );
  return (
    <ContentList
      query={query}
      emptyState={emptyState}
      rows={rows}
      onOpen={row => openEditor(row.id)}
    >
      <Button
        icon={Plus}
        label={t('newTimer')}
        style={commonStyles.fill}
        onPress={() => openEditor()}
      />
    </ContentList>
  );
}
