import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { User } from '../api';
import { useFeedback } from '../feedback';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { enqueueRequest } from '../records';
import { selectUser, userUpdated } from '../session';
import { useAppDispatch, useAppSelector } from '../store';

export type LicenceNumbers = Pick<User, 'ccliLicenceNumber' | 'streamingLicenceNumber'>;

export function useLicenceForm(onSaved: () => void): ValidatedForm<LicenceNumbers> {
  const { t } = useTranslation('account');
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const numberSchema = z
    .string()
    .trim()
    .regex(/^\d{0,20}$/, t('licenceInvalid'));
  return useValidatedForm({
    schema: z.object({ ccliLicenceNumber: numberSchema, streamingLicenceNumber: numberSchema }),
    defaultValues: {
      ccliLicenceNumber: user?.ccliLicenceNumber ?? '',
      streamingLicenceNumber: user?.streamingLicenceNumber ?? '',
    },
    onSubmit(numbers) {
      dispatch(userUpdated(numbers));
      dispatch(enqueueRequest({ method: 'PUT', path: '/account/licence', body: numbers }));
      showToast({ message: t('licenceSaved') });
      onSaved();
    },
  });
}
