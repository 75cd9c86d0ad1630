// Validates requests with the joi schemas declared on the routes.
import {DomainError} from '@yolkasa/books/errors';
import {idField, validateFields} from '@yolkasa/books/validation';
import Joi from 'joi';

// The deepest valid body is {base: {costs: [{…}]}}. Deeper ones could overflow the stack when compared.
const MAX_BODY_DEPTH = 8;

// The largest valid body, an invoice of 500 lines, has about 2,500. Validation reports an error for each one.
const MAX_BODY_VALUE_COUNT = 10_000;

export const idParamsSchema = Joi.object({id: idField.required()});

const exceedsDepth = (value, remainingDepth) =>
  typeof value === 'object' &&
  value !== null &&
  (remainingDepth === 0 ||
    Object.values(value).some(child =>
      exceedsDepth(child, remainingDepth - 1),
    ));

const countValues = value =>
  typeof value === 'object' && value !== null
    ? Object.values(value).reduce(
        (count, child) => count + countValues(child),
        1,
      )
    : 1;

export function addRequestValidation(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  // Many clients send Content-Type on requests without a body, which Fastify rejects by default.
  server.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  server.addHook('preValidation', async request => {
    if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
      throw new DomainError('badRequest');
    }
    if (countValues(request.body) > MAX_BODY_VALUE_COUNT) {
      throw new DomainError('payloadTooLarge');
    }
  });

  server.setValidatorCompiler(({schema, httpPart}) => input => {
    const {value, errors} = validateFields(schema, input ?? {});
    if (!errors) {
      return {value};
    }
    return {
      error:
        httpPart === 'params'
          ? new DomainError('notFound')
          : new DomainError('invalid', {fields: errors}),
    };
  });
}
