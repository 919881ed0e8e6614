import { useAddSection, type SongFormState } from '@versicle/core/songEditor';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useSheet } from '../../ui';
import { TranslationsCard } from '../translation/TranslationsCard';
import { ArrangementCard } from './ArrangementCard';
import { useIsArrangementDocked } from './ArrangementDock';
import { SectionCard } from './SectionCard';
import { SectionChipSheet } from './SectionChipSheet';
import { SongCopyrightCard, SongDetailsCard } from './SongDetailsCard';

/** The fields of a song, as blocks for the body of a Screen whose footer is an ArrangementDock. */
export function SongForm({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { addActions, addedSectionId } = useAddSection(editor);
  const addSheet = useSheet();
  const isArrangementDocked = useIsArrangementDocked();
  const sectionsError = editor.getError('sections');
  return (
    <>
      <SongDetailsCard editor={editor} />
      {editor.song.sections.map((section, index) => (
        <SectionCard
          key={section.id}
          editor={editor}
          section={section}
          index={index}
          autoFocus={section.id === addedSectionId}
        />
      ))}
      {sectionsError !== undefined && <Notice tone="error" message={sectionsError} />}
      <Button label={t('addSection')} variant="link" icon={Plus} onPress={addSheet.open} />
      {!isArrangementDocked && <ArrangementCard editor={editor} />}
      <SongCopyrightCard editor={editor} />
      <TranslationsCard editor={editor} />
      <SectionChipSheet sheet={addSheet} title={t('addSection')} actions={addActions} />
    </>
  );
}
