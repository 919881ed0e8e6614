import type { ValidatedForm } from '@versicle/core/forms';
import type { ComponentProps, FormEvent, ReactElement, ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Button, Notice, Stack, TextField } from '../../ui';

interface SingleFieldFormProps<Values extends FieldValues> extends Pick<
  ComponentProps<typeof TextField>,
  'label' | 'hint' | 'placeholder'
> {
  form: ValidatedForm<Values>;
  name: FieldPath<Values>;
  submitLabel: string;
  /** Controls above the text field. */
  children?: ReactNode;
}

export function SingleFieldForm<Values extends FieldValues>({
  form,
  name,
  submitLabel,
  children,
  ...fieldProps
}: SingleFieldFormProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    void form.submit();
  }

  return (
    <Stack as="form" gap="lg" onSubmit={handleSubmit}>
      {children}
      <TextField {...field} {...fieldProps} error={fieldState.error?.message} spellCheck={false} />
      {form.submitError && <Notice tone="error">{form.submitError}</Notice>}
      <Button type="submit" variant="primary" size="large" isLoading={form.isSubmitting}>
        {submitLabel}
      </Button>
    </Stack>
  );
}
