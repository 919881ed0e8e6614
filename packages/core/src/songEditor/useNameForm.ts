import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '../songs';
import { useValidation } from './useValidation';

const nameFormSchema = z.object({ name: nameSchema });

/** A request for the name of an arrangement or playlist. */
export interface NamePrompt {
  title: string;
  initialName?: string;
  onSubmit: (name: string) => void;
}

interface NameForm {
  control: Control<{ name: string }>;
  submit: () => Promise<void>;
}

export function useNameForm(prompt: NamePrompt, onSubmitted: () => void): NameForm {
  const { resolver } = useValidation(nameFormSchema);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: prompt.initialName ?? '' },
    resolver,
  });
  return {
    control,
    submit: handleSubmit(({ name }) => {
      onSubmitted();
      prompt.onSubmit(name);
    }),
  };
}
