import { createOutputI18n } from '@versicle/core/outputI18n';
import { StrictMode, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

/** Mounts the display or the follower page in the browser's language. */
export function renderOutputPage(page: ReactElement): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('element #root not found');
  }
  const i18n = createOutputI18n(navigator.language);
  document.documentElement.lang = i18n.language;
  createRoot(container).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>{page}</I18nextProvider>
    </StrictMode>,
  );
}
