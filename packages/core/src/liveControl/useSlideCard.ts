import { useTranslation } from 'react-i18next';
import { selectBlankMode, selectLivePosition, showSlide } from '../live';
import { usePlatform } from '../platform';
import type { Slide } from '../slides';
import { useAppDispatch, useAppSelector, type RootState } from '../store';
import { sectionColors } from '../theme';

type CardStatus = 'idle' | 'pending' | 'notSent' | 'live' | 'hidden';

export interface SlideCardModel {
  /** True from the tap onwards, before the server confirms the move. */
  isHighlighted: boolean;
  /** True while the displays show the slide. */
  isLive: boolean;
  /** "Live", "Hidden" (Clear or Black is on), "Not sent", or null. */
  badge: string | null;
  bandColor: string;
  /** The label, number, badge, text and notes of the card. */
  accessibleName: string;
  show: () => void;
}

function selectCardStatus(state: RootState, itemId: string, slideIndex: number): CardStatus {
  const position = selectLivePosition(state);
  if (position?.itemId !== itemId || position.slideIndex !== slideIndex) {
    return 'idle';
  }
  if (position.status !== 'confirmed') {
    return position.status;
  }
  return selectBlankMode(state) === 'none' ? 'live' : 'hidden';
}

/** Each card subscribes to its own status, so a move re-renders two cards. */
export function useSlideCard(itemId: string, slideIndex: number, slide: Slide): SlideCardModel {
  const { t } = useTranslation('live');
  const dispatch = useAppDispatch();
  const { triggerHaptic } = usePlatform();
  const status = useAppSelector(state => selectCardStatus(state, itemId, slideIndex));

  const badge = status === 'idle' || status === 'pending' ? null : t(`badges.${status}`);
  const nameParts = [
    t('slideName', { label: slide.label, number: slideIndex + 1 }),
    badge,
    slide.text,
    slide.notes && t('slideNotes', { notes: slide.notes }),
  ];
  return {
    isHighlighted: status !== 'idle',
    isLive: status === 'live',
    badge,
    bandColor: sectionColors[slide.sectionType ?? 'other'],
    accessibleName: nameParts.filter(Boolean).join(', '),
    show() {
      dispatch(showSlide(itemId, slideIndex));
      triggerHaptic?.();
    },
  };
}
