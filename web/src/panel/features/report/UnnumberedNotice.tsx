import type { Song } from '@versicle/core/api';
import { useCcliNumberForm, useSongStep, type SongStep } from '@versicle/core/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Form, FormTextField, ListRow, Notice, SongTile } from '../../ui';

function CcliNumberForm({ step }: { step: SongStep }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const form = useCcliNumberForm(step);
  const { title, author, sections } = step.song;
  return (
    <Form form={form} submitLabel={t('common:save')}>
      <ListRow title={title} subtitle={author} leading={<SongTile sections={sections} />} />
      <FormTextField
        control={form.control}
        name="ccliNumber"
        label={t('ccliNumber')}
        hint={t('fixHint')}
        inputMode="numeric"
        autoFocus
      />
    </Form>
  );
}

function CcliNumberDialog({
  songs,
  onClose,
}: {
  songs: Song[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('report');
  const step = useSongStep(songs, onClose);
  return (
    <Dialog title={t('fixTitle')} description={step?.progress} onClose={onClose}>
      {step && <CcliNumberForm key={step.song.id} step={step} />}
      {step?.progress && (
        <Button variant="text" onClick={step.openNextSong}>
          {t('skip')}
        </Button>
      )}
    </Dialog>
  );
}

/** Flags `songs`, if there are any. Its Fix button asks for their CCLI numbers one by one. */
export function UnnumberedNotice({
  songs,
  children,
}: {
  songs: Song[];
  children: string;
}): ReactElement {
  const { t } = useTranslation('report');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const fixButton = (
    <Button variant="text" onClick={() => setIsDialogOpen(true)}>
      {t('fix')}
    </Button>
  );
  return (
    <>
      {songs.length > 0 && (
        <Notice tone="warning" action={fixButton}>
          {children}
        </Notice>
      )}
      {isDialogOpen && <CcliNumberDialog songs={songs} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
