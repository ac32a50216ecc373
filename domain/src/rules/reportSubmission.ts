import { mapKeys } from 'es-toolkit/object/mapKeys';

import { createApiError, createInputError } from '../errors';
import { findReportErrors, findReportSizeError } from './reportValues';
import type { ReportSubmission, ReportValues } from '../schemas/report';
import type { ReportTemplate, TemplateField } from '../schemas/template';

/** Throws the ApiError that refuses `values`. Answer errors are keyed `values.<field key>`. */
export function assertValidValues(fields: readonly TemplateField[], values: ReportValues): void {
  const sizeError = findReportSizeError(values);
  if (sizeError !== undefined) {
    throw createApiError('payload_too_large', { message: sizeError });
  }
  const answerErrors = findReportErrors(fields, values);
  if (Object.keys(answerErrors).length > 0) {
    throw createInputError(mapKeys(answerErrors, (_message, key) => `values.${key}`));
  }
}

export function assertValidSubmission(
  { templateVersion, values }: ReportSubmission,
  template: ReportTemplate,
): void {
  if (templateVersion !== template.version) {
    throw createInputError({ templateVersion: 'This is not the version of the template' });
  }
  assertValidValues(template.fields, values);
}
