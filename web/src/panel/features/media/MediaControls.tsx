import type { MediaSlide } from '@versicle/core/api';
import { useVideoSound } from '@versicle/core/media';
import { ChevronDown, Volume2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { ActionMenu, Button, Notice, Row, Stack, Text } from '../../ui';
import { UploadNotice } from './UploadNotice';

/** Sits below a media slide's card on the Live page. */
export function MediaControls({ mediaSlide }: { mediaSlide: MediaSlide }): ReactElement {
  const { label, options, blockedNotice } = useVideoSound();
  const hasSound = mediaSlide.kind === 'video' && options.length > 0;
  return (
    <Stack>
      <UploadNotice mediaSlide={mediaSlide} />
      {hasSound && (
        <Row>
          <ActionMenu actions={options}>
            <Button icon={Volume2} trailingIcon={ChevronDown}>
              {label}
            </Button>
          </ActionMenu>
        </Row>
      )}
      {hasSound && blockedNotice && (
        <Notice tone="warning">
          <Text variant="strong">{blockedNotice.title}</Text>
          {blockedNotice.message}
        </Notice>
      )}
    </Stack>
  );
}
