import { findInterfaceLanguage } from '../i18n';
import type { AppStartListening } from '../store/types';

export function addSettingsListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.language !== previousState.settings.language,
    async effect(_action, { getState, extra: { i18n, platform } }) {
      await i18n.changeLanguage(
        getState().settings.language ?? findInterfaceLanguage(platform.locale),
      );
    },
  });
}
