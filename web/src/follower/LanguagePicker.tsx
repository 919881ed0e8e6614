import Languages from 'lucide-react/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './LanguagePicker.module.css';
import type { FollowerLanguage } from './useFollowerLanguage';

/** Returns the name as written within a sentence: "English", but "español". */
function getNativeName(language: string): string {
  try {
    return new Intl.DisplayNames([language], { type: 'language' }).of(language) ?? language;
  } catch {
    // Safari 14.0 has no Intl.DisplayNames, and a malformed tag throws.
    return language;
  }
}

function formatLanguageLabel(language: string): string {
  const name = getNativeName(language);
  return name.charAt(0).toLocaleUpperCase(language) + name.slice(1);
}

/** A transparent native select covers the pill, so that each phone shows its own picker. */
export function LanguagePicker({
  languages,
  language,
  selectLanguage,
}: FollowerLanguage): ReactElement | null {
  const { t } = useTranslation('output');
  if (languages.length === 0) {
    return null;
  }
  return (
    <div className={styles.picker}>
      <Languages size={17} />
      <span aria-hidden className={styles.name}>
        {language ? formatLanguageLabel(language) : t('follower.originalLanguage')}
      </span>
      <select
        aria-label={t('follower.language')}
        value={language}
        onChange={event => selectLanguage(event.target.value)}
      >
        <option value="">{t('follower.originalLanguage')}</option>
        {languages.map(option => (
          <option key={option} value={option} lang={option}>
            {formatLanguageLabel(option)}
          </option>
        ))}
      </select>
    </div>
  );
}

export function LanguageSuggestion({
  suggestedLanguage,
  selectLanguage,
}: FollowerLanguage): ReactElement | null {
  const { t } = useTranslation('output');
  if (suggestedLanguage === undefined) {
    return null;
  }
  return (
    <aside className={styles.suggestion}>
      <button type="button" onClick={() => selectLanguage(suggestedLanguage)}>
        {t('follower.readIn', { language: getNativeName(suggestedLanguage) })}
      </button>
      <button type="button" onClick={() => selectLanguage('')}>
        {t('follower.originalLanguage')}
      </button>
    </aside>
  );
}
