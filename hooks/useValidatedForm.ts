import { findIssueMessage } from '@crewdocket/domain/i18n/issues';
import type { Translator } from '@crewdocket/domain/i18n/translator';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useFormatter } from '@/contexts/FormatterContext';
import { explainError, explainFieldError, explainFieldErrors } from '@/lib/errorMessages';

interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is shown beside the fields that it names, or else as `formError`. */
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
}

/** Translates only top-level errors, because only the console has nested forms. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { renderMessage }: Translator,
): Resolver<Input, unknown, Output> {
  return async (values, context, options) => {
    const result = await zodResolver(schema)(values, context, options);
    for (const error of Object.values(result.errors as FieldErrors)) {
      if (typeof error?.message === 'string') {
        error.message = renderMessage(
          explainFieldError(error.message, findIssueMessage(error.message)),
        );
      }
    }
    return result;
  };
}

function showSubmitError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  { renderMessage }: Translator,
): void {
  const serverErrors = Object.entries(explainFieldErrors(error));
  const fieldErrors = serverErrors.filter(
    ([name]) => form.getValues(name as Path<Input>) !== undefined,
  );
  for (const [index, [name, message]] of fieldErrors.entries()) {
    form.setError(
      name as Path<Input>,
      { message: renderMessage(message) },
      { shouldFocus: index === 0 },
    );
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: renderMessage(explainError(error)) });
  }
}

export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>) {
  const formatter = useFormatter();
  const resolver = createResolver(schema, formatter);
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
  // A ref, because a double press arrives before `isSubmitting` has rendered.
  const isInFlightRef = useRef(false);

  function submit(): void {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    const validateAndSubmit = form.handleSubmit((values) =>
      onSubmit(values).catch((error: unknown) => showSubmitError(form, error, formatter)),
    );
    void validateAndSubmit().finally(() => {
      isInFlightRef.current = false;
    });
  }

  const { isSubmitting, errors } = form.formState;
  return { form, control: form.control, submit, isSubmitting, formError: errors.root?.message };
}
