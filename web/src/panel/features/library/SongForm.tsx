import { buildSongSlides, resolveSlideIndex } from '@versicle/core/slides';
import { useAddSection, type SongFormState } from '@versicle/core/songEditor';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, Notice } from '../../ui';
import { TranslationsCard } from '../translation/TranslationsCard';
import { ArrangementCard } from './ArrangementCard';
import { EditorColumns } from './EditorPage';
import { SectionCard } from './SectionCard';
import { SlidePreview } from './SlidePreview';
import { SongDetailsCard } from './SongDetailsCard';

/** The fields of a song, beside its arrangement and a preview of the slide that has the caret. */
export function SongForm({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const { addActions, addedSectionId } = useAddSection(editor);
  const [caret, setCaret] = useState<{ sectionId: string; sectionSlideIndex: number }>();
  const { title, sections } = editor.song;
  const slides = buildSongSlides({ sections, arrangements: [] }, null);
  const slideIndex = resolveSlideIndex(slides, { slideIndex: 0, ...caret }) ?? 0;
  const sectionsError = editor.getError('sections');

  return (
    <EditorColumns
      aside={
        <>
          <SlidePreview kind="song" title={title} slides={slides} slideIndex={slideIndex} />
          <ArrangementCard editor={editor} />
        </>
      }
    >
      <SongDetailsCard editor={editor} />
      {sections.map((section, index) => (
        <SectionCard
          key={section.id}
          editor={editor}
          section={section}
          index={index}
          isJustAdded={section.id === addedSectionId}
          onCaretMove={sectionSlideIndex => setCaret({ sectionId: section.id, sectionSlideIndex })}
        />
      ))}
      {sectionsError && <Notice tone="error">{sectionsError}</Notice>}
      <ActionMenu actions={addActions}>
        <Button variant="text" icon={Plus}>
          {t('addSection')}
        </Button>
      </ActionMenu>
      <TranslationsCard editor={editor} />
    </EditorColumns>
  );
}
