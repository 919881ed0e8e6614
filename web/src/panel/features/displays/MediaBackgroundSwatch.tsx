import { useMediaBackground, type StyleEditor } from '@versicle/core/styles';
import { Image } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, EmptyState, IconTile, ListRow, Stack } from '../../ui';
import { MediaTile } from '../media/MediaThumbnail';
import { Swatch } from './Swatch';

export function MediaBackgroundSwatch({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  const { option, mediaOptions, isPickerOpen, closePicker } = useMediaBackground(editor);

  return (
    <>
      <Swatch shape="tile" icon={Image} {...option} />
      {isPickerOpen && (
        <Dialog title={option.label} description={t('media.subtitle')} onClose={closePicker}>
          <Stack gap="sm">
            {mediaOptions.length === 0 && (
              <EmptyState
                illustration={<IconTile icon={Image} />}
                title={t('media.emptyTitle')}
                message={t('media.emptyMessage')}
              />
            )}
            {mediaOptions.map(({ value, label, isSelected, onSelect }) => (
              <ListRow
                key={value.id}
                title={label}
                aria-current={isSelected}
                leading={<MediaTile mediaSlide={value} />}
                highlight={isSelected ? 'selected' : undefined}
                onClick={onSelect}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
