import type { CopyrightNotice, LiveSlide, SlideTranslation } from '@versicle/core/api';
import { formatCopyrightNotice, getSlideLines, translateSectionLabel } from '@versicle/core/output';
import { sectionColors } from '@versicle/core/theme';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Lyrics.module.css';

interface LyricsProps {
  slide: LiveSlide;
  translation?: SlideTranslation;
  copyright?: CopyrightNotice;
}

export function Lyrics({ slide, translation, copyright }: LyricsProps): ReactElement {
  const { t } = useTranslation('output');
  const lines = getSlideLines(slide.text, translation);

  useEffect(() => {
    window.scrollTo(0, 0);
  }, [slide.itemId, slide.slideIndex]);

  return (
    <>
      <div className={styles.heading}>
        {slide.sectionType && (
          <span className={styles.section} style={{ background: sectionColors[slide.sectionType] }}>
            {translateSectionLabel(slide, translation?.language ?? '', t)}
          </span>
        )}
        <h2 className={styles.title}>{slide.title}</h2>
      </div>
      <div role="group" aria-label={t('layers.slide')} className={styles.lines}>
        {lines.map(({ text, translatedText }, lineIndex) => (
          <div key={lineIndex}>
            <p
              dir="auto"
              lang={translatedText === null ? slide.language : translation?.language}
              className={styles.line}
            >
              {translatedText ?? text}
            </p>
            {translatedText !== null && (
              <p dir="auto" lang={slide.language} className={styles.originalLine}>
                {text}
              </p>
            )}
          </div>
        ))}
      </div>
      <div className={styles.credits}>
        {lines.some(line => line.isMachineTranslated) && <p>{t('follower.machineTranslation')}</p>}
        {copyright && <p>{formatCopyrightNotice(copyright, t)}</p>}
      </div>
    </>
  );
}
