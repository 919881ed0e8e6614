import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaSlide, TextSlide } from '../api';
import { recordSelectors } from '../records';
import { filterByQuery } from '../search';
import { useAppSelector } from '../store';

export interface MediaLibraryRow {
  id: string;
  kind: 'media' | 'text';
  title: string;
  description: string;
  mediaSlide?: MediaSlide;
  textSlide?: TextSlide;
}

/** Lists the images, videos and text slides that match `query`, by title. */
export function useMediaLibrary(query: string): MediaLibraryRow[] {
  const { t, i18n } = useTranslation('media');
  const mediaSlides = useAppSelector(recordSelectors.mediaSlides.selectAll);
  const textSlides = useAppSelector(recordSelectors.textSlides.selectAll);

  const allRows = useMemo(() => {
    function describeSlide(
      { id, title, autoAdvanceSec }: MediaSlide | TextSlide,
      kindName: string,
    ): Omit<MediaLibraryRow, 'kind'> {
      const advanceText = autoAdvanceSec && t('advancesAfter', { seconds: autoAdvanceSec });
      return { id, title, description: advanceText ? `${kindName} · ${advanceText}` : kindName };
    }
    const rows: MediaLibraryRow[] = [
      ...mediaSlides.map(mediaSlide => ({
        ...describeSlide(mediaSlide, t(mediaSlide.kind)),
        kind: 'media' as const,
        mediaSlide,
      })),
      ...textSlides.map(textSlide => ({
        ...describeSlide(textSlide, t('text')),
        kind: 'text' as const,
        textSlide,
      })),
    ];
    const collator = new Intl.Collator(i18n.language, { numeric: true });
    return rows.sort((first, second) => collator.compare(first.title, second.title));
  }, [mediaSlides, textSlides, t, i18n.language]);

  return filterByQuery(allRows, query, row => `${row.title} ${row.textSlide?.text ?? ''}`);
}
