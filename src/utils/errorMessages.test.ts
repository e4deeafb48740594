import openApi from '../../server/openapi.json';
import { describeError, UNEXPECTED_ERROR_MESSAGE } from './errorMessages';

const { code: codeSchema, fieldErrors } = openApi.components.schemas.ErrorResponse.properties;
const FIELD_ERROR_CODES = fieldErrors.anyOf[0].additionalProperties.enum;
// A cause, then a next step.
const TWO_SENTENCES = /^\S.+\. \S.+\.$/;

test.each(codeSchema.enum)('the API error %s has a cause and a next step', (code) => {
  const message = describeError({ code });

  expect(message).not.toBe(UNEXPECTED_ERROR_MESSAGE);
  expect(message).toMatch(TWO_SENTENCES);
});

test.each(FIELD_ERROR_CODES)('the field error %s has a cause and a next step', (fieldCode) => {
  const error = { code: 'validation_failed', fieldErrors: { name: fieldCode } };

  expect(describeError(error)).toMatch(TWO_SENTENCES);
});

test('a field error is described by its own code', () => {
  const error = { code: 'validation_failed', fieldErrors: { birthYear: 'immutable' } };

  expect(describeError(error)).toContain('already set on another phone');
});

test('an error without a known code is unexpected', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(UNEXPECTED_ERROR_MESSAGE);
});
