import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../ui';
import { RoomPreview } from '../displays/RoomPreview';
import { StageMessageForm } from './StageMessageForm';

const PREVIEW_ROLES = ['main', 'stage'] as const;

export function OutputsPane(): ReactElement {
  const { t } = useTranslation('live');
  return (
    <>
      {PREVIEW_ROLES.map(role => (
        <Stack key={role} as="section" gap="sm" aria-label={t(`previews.${role}`)}>
          <Text as="h2" variant="overline">
            {t(`previews.${role}`)}
          </Text>
          <RoomPreview role={role} />
        </Stack>
      ))}
      <StageMessageForm />
    </>
  );
}
