import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../ui';

export function EmptySetlist(): ReactElement {
  const { t } = useTranslation('live', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState title={t('title')} message={t('message')}>
        <Button label={t('add')} icon={Plus} onPress={() => navigation.navigate('AddItems')} />
        <Button
          label={t('connectDisplay')}
          variant="link"
          onPress={() => navigation.navigate('Tabs', { screen: 'Displays' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
