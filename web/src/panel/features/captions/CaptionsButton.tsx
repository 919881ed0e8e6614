import { useCaptionStatus } from '@versicle/core/captions';
import clsx from 'clsx';
import { Captions, Mic } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button } from '../../ui';
import styles from './captions.module.css';

/** The transport's pill, which is also its microphone-on sign. It opens Captions. */
export function CaptionsButton(): ReactElement {
  const { t } = useTranslation('captions');
  const navigate = useNavigate();
  const { isMicrophoneOn } = useCaptionStatus();
  return (
    <Button
      icon={isMicrophoneOn ? Mic : Captions}
      className={clsx(isMicrophoneOn && styles.microphoneOn)}
      onClick={() => navigate(paths.captions)}
    >
      {t(isMicrophoneOn ? 'microphoneOn' : 'title')}
    </Button>
  );
}
