import { ApiError, createApiError } from '@crewdocket/domain/errors';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { describe, expect, test } from 'vitest';

import { explainError } from '@/lib/errorMessages';

const MESSAGE = 'The van is booked.';

describe.each([
  ['with only English', createApiError('conflict', { message: MESSAGE }), 'error.conflict'],
  [
    "with a newer server's reason",
    new ApiError(409, { code: 'conflict', message: MESSAGE, reason: { code: 'error.vanBooked' } }),
    'error.conflict',
  ],
  [
    "with a newer server's code",
    new ApiError(409, { code: 'van_booked', message: MESSAGE }),
    'error.unknown',
  ],
])('a refusal %s', (_description, error, expectedCode) => {
  test("keeps the server's words in English", () => {
    expect(TRANSLATORS.en.renderMessage(explainError(error))).toBe(MESSAGE);
  });

  test('is a general sentence in another language', () => {
    const { formatMessage, renderMessage } = TRANSLATORS.fr;

    expect(renderMessage(explainError(error))).toBe(formatMessage(expectedCode));
  });
});
