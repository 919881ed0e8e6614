import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { toRequestError } from '../api';
import { useErrorMessage } from '../errors';

export interface ValidatedFormOptions<Values extends FieldValues> {
  /** Its messages must be translated already. */
  schema: ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Values) => void | Promise<void>;
  /** The server error codes that belong beside a field. Other errors become `submitError`. */
  fieldErrors?: Record<string, { name: NoInfer<Path<Values>>; message?: string }>;
}

export interface FormSubmission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The message of an error that belongs to no field. */
  submitError: string | undefined;
}

export interface ValidatedForm<Values extends FieldValues>
  extends
    FormSubmission,
    Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setValue' | 'setFocus'> {
  isDirty: boolean;
}

/** A react-hook-form form that also shows the errors with which `onSubmit` rejects. */
export function useValidatedForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldErrors = {},
}: ValidatedFormOptions<Values>): ValidatedForm<Values> {
  const getErrorMessage = useErrorMessage();
  const isSubmittingRef = useRef(false);
  const { control, formState, handleSubmit, setError, getValues, setValue, setFocus } =
    useForm<Values>({
      resolver: zodResolver(schema),
      defaultValues,
    });

  async function submit(): Promise<void> {
    // The keyboard's return key stays enabled while the submit button is busy.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await handleSubmit(values => onSubmit(values))();
    } catch (error) {
      const fieldError = fieldErrors[toRequestError(error).code];
      setError(fieldError?.name ?? 'root', {
        message: fieldError?.message ?? getErrorMessage(error),
      });
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    control,
    getValues,
    setValue,
    setFocus,
    submit,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submitError: formState.errors.root?.message,
  };
}
