import { useNavigation } from '@react-navigation/native';
import { useSetlist } from '@versicle/core/setlistEditor';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, commonStyles, useIsShortWindow } from '../../ui';
import { SortableItemList } from './SortableItemList';

interface SetlistPaneProps {
  viewedItemId: string | null | undefined;
  onOpenItem: (itemId: string) => void;
}

/** The setlist beside the slide grid of Live Control, in wide windows. */
export const SetlistPane = memo(function SetlistPane(props: SetlistPaneProps): ReactElement {
  const { t } = useTranslation('setlist');
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <View role="navigation" aria-label={t('title')} style={commonStyles.fill}>
      <SortableItemList list={useSetlist()} {...props} />
      {!isShortWindow && (
        <Button
          label={t('addItem')}
          variant="link"
          icon={Plus}
          onPress={() => navigation.navigate('AddItems')}
        />
      )}
    </View>
  );
});
