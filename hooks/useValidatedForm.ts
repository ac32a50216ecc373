import { ApiError } from '@crewdocket/domain/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { describeError } from '@/lib/errorMessages';

interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is shown beside the fields that it names, or else as `formError`. */
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
}

function showSubmitError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const serverErrors = Object.entries((error instanceof ApiError && error.fields) || {});
  const fieldErrors = serverErrors.filter(
    ([name]) => form.getValues(name as Path<Input>) !== undefined,
  );
  for (const [index, [name, message]] of fieldErrors.entries()) {
    form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: describeError(error) });
  }
}

export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // A ref, because a double press arrives before `isSubmitting` has rendered.
  const isInFlightRef = useRef(false);

  function submit(): void {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    const validateAndSubmit = form.handleSubmit((values) =>
      onSubmit(values).catch((error: unknown) => showSubmitError(form, error)),
    );
    void validateAndSubmit().finally(() => {
      isInFlightRef.current = false;
    });
  }

  const { isSubmitting, errors } = form.formState;
  return { form, control: form.control, submit, isSubmitting, formError: errors.root?.message };
}
