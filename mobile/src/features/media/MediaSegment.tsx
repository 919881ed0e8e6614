import { useNavigation } from '@react-navigation/native';
import { useMediaLibrary } from '@versicle/core/media';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../ui';
import { ContentList } from './ContentList';

export function MediaSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const rows = useMediaLibrary(query);
  const openMediaEditor = (mediaSlideId?: string): void =>
    navigation.navigate('MediaEditor', { mediaSlideId });
  const openTextEditor = (textSlideId?: string): void =>
    navigation.navigate('TextSlideEditor', { textSlideId });

  const emptyState = (
    <EmptyState icon={Images} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button icon={Plus} label={t('newMedia')} onPress={() => openMediaEditor()} />
      <Button variant="link" icon={Plus} label={t('newText')} onPress={() => openTextEditor()} />
    </EmptyState>
  );
  return (
    <ContentList
      query={query}
      emptyState={emptyState}
      rows={rows}
      onOpen={row => (row.kind === 'text' ? openTextEditor(row.id) : openMediaEditor(row.id))}
    >
      <Button
        variant="secondary"
        icon={Plus}
        label={t('newText')}
        style={styles.button}
        onPress={() => openTextEditor()}
      />
      <Button
        icon={Plus}
        label={t('newMedia')}
        style={styles.button}
        onPress={() => openMediaEditor()}
      />
    </ContentList>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
