import type { FormSubmission } from '@versicle/core/forms';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Stack } from './Layout';
import { Notice } from './Notice';

interface FormProps {
  form: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function Form({ form, submitLabel, isDestructive, children }: FormProps): ReactElement {
  return (
    <form
      noValidate
      onSubmit={event => {
        event.preventDefault();
        void form.submit();
      }}
    >
      <Stack gap="lg">
        {children}
        {form.submitError && <Notice tone="error">{form.submitError}</Notice>}
        <Button
          type="submit"
          size="large"
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={form.isSubmitting}
        >
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
