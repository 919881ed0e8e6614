import { createOutputI18n } from '@versicle/core/outputI18n';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { renderPage } from '../browser/renderPage';

/** Mounts the display or the follower page in the browser's language. */
export function renderOutputPage(page: ReactElement): void {
  const i18n = createOutputI18n(navigator.language);
  document.documentElement.lang = i18n.language;
  renderPage(<I18nextProvider i18n={i18n}>{page}</I18nextProvider>);
}
