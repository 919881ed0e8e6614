import Type from 'lucide-react/icons/type';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './TextSizeControl.module.css';
import { textSizes, type TextSize } from './textSizes';

interface TextSizeControlProps {
  value: TextSize;
  onChange: (textSize: TextSize) => void;
}

export function TextSizeControl({ value, onChange }: TextSizeControlProps): ReactElement {
  const { t } = useTranslation('output');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <button
        type="button"
        className={styles.toggle}
        aria-label={t('follower.textSize')}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        <Type size={20} />
      </button>
      {isOpen && (
        <div role="group" aria-label={t('follower.textSize')} className={styles.options}>
          {textSizes.map(textSize => (
            <button
              key={textSize}
              type="button"
              className={styles.option}
              aria-pressed={textSize === value}
              onClick={() => onChange(textSize)}
            >
              {t(`follower.textSizes.${textSize}`)}
            </button>
          ))}
        </div>
      )}
    </>
  );
}
