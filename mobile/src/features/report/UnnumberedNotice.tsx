import type { Song } from '@versicle/core/api';
import { useCcliNumberForm, useSongStep, type SongStep } from '@versicle/core/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormTextField,
  ListRow,
  Notice,
  SongTile,
  Text,
  useSheet,
} from '../../ui';

function CcliNumberForm({ step }: { step: SongStep }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { control, submit } = useCcliNumberForm(step);
  const { song, progress } = step;
  return (
    <>
      {progress !== undefined && (
        <Text variant="overline" color="textMuted">
          {progress}
        </Text>
      )}
      <ListRow
        title={song.title}
        subtitle={song.author}
        leading={<SongTile sections={song.sections} />}
      />
      <FormTextField
        control={control}
        name="ccliNumber"
        label={t('ccliNumber')}
        hint={t('fixHint')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} onPress={submit} />
      {progress !== undefined && (
        <Button label={t('skip')} variant="muted" onPress={step.openNextSong} />
      )}
    </>
  );
}

function SongSteps({
  songs,
  onFinished,
}: {
  songs: Song[];
  onFinished: () => void;
}): ReactElement | undefined {
  const step = useSongStep(songs, onFinished);
  return step && <CcliNumberForm key={step.song.id} step={step} />;
}

/** Flags `songs`, if there are any. Its Fix action asks for their CCLI numbers one by one. */
export function UnnumberedNotice({
  songs,
  message,
}: {
  songs: Song[];
  message: string;
}): ReactElement {
  const { t } = useTranslation('report');
  const sheet = useSheet();
  return (
    <>
      {songs.length > 0 && (
        <Notice
          tone="warning"
          message={message}
          action={{ label: t('fix'), onSelect: sheet.open }}
        />
      )}
      <BottomSheet isVisible={sheet.isVisible} title={t('fixTitle')} onClose={sheet.close}>
        <SongSteps songs={songs} onFinished={sheet.close} />
      </BottomSheet>
    </>
  );
}
