import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ANONYMOUS_HEADERS, type RequestError, type ServerInfo } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { usePlatform } from '../platform';
import { selectServerUrl, selectSession } from '../session';
import { useAppDispatch, useAppSelector, type AppThunk } from '../store';
import { parseServerUrl } from './serverUrl';
import { settingsChanged } from './settingsSlice';

export interface ServerAddressForm extends ValidatedForm<{ address: string }> {
  /** Null while the default address is in use. */
  fillDefaultAddress: (() => void) | null;
}

/** Resolves to false if the user cancels. Rejects if no Versicle server answers at `serverUrl`. */
function changeServer(serverUrl: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { http, feedback, i18n, platform }) => {
    if (serverUrl === selectServerUrl(getState())) {
      return true;
    }
    const response = await http
      .get<Partial<ServerInfo> | null>('/server-info', {
        baseURL: serverUrl,
        headers: ANONYMOUS_HEADERS,
      })
      .catch(() => null);
    if (response?.data?.version === undefined) {
      throw { code: 'network', message: `no server info at ${serverUrl}` } satisfies RequestError;
    }
    const isConfirmed =
      selectSession(getState()) === null ||
      (await feedback.confirm({
        title: i18n.t('account:serverConfirmTitle'),
        message: i18n.t('account:serverConfirmMessage', { serverUrl }),
        confirmLabel: i18n.t('account:serverConfirm'),
      }));
    if (isConfirmed) {
      dispatch(
        settingsChanged({
          customServerUrl: serverUrl === platform.defaultServerUrl ? null : serverUrl,
        }),
      );
    }
    return isConfirmed;
  };
}

export function useServerAddressForm(onSaved: () => void): ServerAddressForm {
  const { t } = useTranslation('account');
  const { defaultServerUrl } = usePlatform();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const form = useValidatedForm({
    schema: z.object({
      address: z
        .string()
        .transform(parseServerUrl)
        .pipe(z.string(t('serverInvalid'))),
    }),
    defaultValues: { address: serverUrl },
    fieldErrors: { network: { name: 'address', message: t('serverNotFound') } },
    async onSubmit({ address }) {
      if (await dispatch(changeServer(address))) {
        onSaved();
      }
    },
  });
  return {
    ...form,
    fillDefaultAddress:
      serverUrl === defaultServerUrl
        ? null
        : () => form.setValue('address', defaultServerUrl, { shouldDirty: true }),
  };
}
