import { FlashList } from '@shopify/flash-list';
import { useMediaBackground, type StyleEditor } from '@versicle/core/styles';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, EmptyState, ListRow, ListSeparator } from '../../ui';
import { MediaTile } from '../media/MediaThumbnail';
import { Swatch } from './Swatch';

export function MediaBackgroundSwatch({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  const { option, mediaOptions, isPickerOpen, closePicker } = useMediaBackground(editor);
  const isEmpty = mediaOptions.length === 0;

  return (
    <>
      <Swatch shape="tile" icon={Image} {...option} />
      <BottomSheet
        isVisible={isPickerOpen}
        title={option.label}
        subtitle={t('media.subtitle')}
        isScrollable={isEmpty}
        onClose={closePicker}
      >
        {isEmpty ? (
          <EmptyState
            icon={Image}
            title={t('media.emptyTitle')}
            message={t('media.emptyMessage')}
          />
        ) : (
          <FlashList
            data={mediaOptions}
            keyExtractor={item => item.value.id}
            ItemSeparatorComponent={ListSeparator}
            renderItem={({ item }) => (
              <ListRow
                role="radio"
                aria-checked={item.isSelected}
                title={item.label}
                leading={<MediaTile mediaSlide={item.value} />}
                isHighlighted={item.isSelected}
                onPress={item.onSelect}
              />
            )}
          />
        )}
      </BottomSheet>
    </>
  );
}
