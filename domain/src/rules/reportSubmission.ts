import { mapKeys } from 'es-toolkit/object/mapKeys';

import { createApiError, createInputError } from '../errors';
import { findReportErrors, findReportSizeError } from './reportValues';
import type { ReportSubmission } from '../schemas/report';
import type { ReportTemplate } from '../schemas/template';

/** Throws the ApiError that refuses `submission`. Answer errors are keyed `values.<field key>`. */
export function assertValidSubmission(
  { templateVersion, values }: ReportSubmission,
  template: ReportTemplate,
): void {
  if (templateVersion !== template.version) {
    throw createInputError({ templateVersion: 'This is not the version of the template' });
  }
  const sizeError = findReportSizeError(values);
  if (sizeError !== undefined) {
    throw createApiError('payload_too_large', { message: sizeError });
  }
  const answerErrors = findReportErrors(template.fields, values);
  if (Object.keys(answerErrors).length > 0) {
    throw createInputError(mapKeys(answerErrors, (_message, key) => `values.${key}`));
  }
}
