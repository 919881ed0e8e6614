import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../ui';

export function DisplaysScreen(): ReactElement {
  const { t } = useTranslation('live');
  return <Screen header={<Header title={t('tabs.Displays')} />} />;
}
