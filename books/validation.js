// The joi building blocks of every schema, and the mapping from joi's errors to field codes.
// The descriptions appear in the API reference.
import Joi from 'joi';
import {isValidDay} from './days.js';
import {DomainError} from './errors.js';
import {normalizeEmail} from './input/identifiers.js';
import {
  MAX_AMOUNT,
  MAX_DAY,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ODOMETER,
  MAX_PASSWORD_LENGTH,
  MIN_DAY,
  MIN_PASSWORD_LENGTH,
} from './limits.js';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const hasUnstorableCharacter = text =>
  text.includes('\0') || /[\ud800-\udfff]/u.test(text);

/** Fails a joi `custom` rule with one of our field codes. */
export const rejectWithCode = (helpers, code, values) =>
  helpers.error('any.invalid', {fieldError: {code, ...values}});

const storableText = Joi.string().custom((text, helpers) =>
  hasUnstorableCharacter(text)
    ? rejectWithCode(helpers, 'invalidCharacter')
    : text,
);

function checkDay(day, helpers) {
  if (!isValidDay(day)) {
    return rejectWithCode(helpers, 'invalidDate');
  }
  return day < MIN_DAY || day > MAX_DAY
    ? rejectWithCode(helpers, 'dateOutOfRange')
    : null;
}

export const nameField = storableText.trim().max(MAX_NAME_LENGTH);
export const longTextField = storableText.trim().max(MAX_NOTE_LENGTH);
export const passwordField = storableText
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);
export const emailField = nameField
  .custom(normalizeEmail)
  .email({tlds: false})
  .description('e-mail address');
export const idField = Joi.string()
  .lowercase()
  .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .description('UUID');
export const dayField = Joi.string()
  .custom((day, helpers) => checkDay(day, helpers) ?? day)
  .description('YYYY-MM-DD');
export const monthField = Joi.string()
  .custom((month, helpers) => checkDay(`${month}-01`, helpers) ?? month)
  .description('YYYY-MM');
export const integerField = Joi.number()
  .strict()
  .integer()
  .description('integer');
export const odometerField = integerField.min(0).max(MAX_ODOMETER);
export const signedAmountField = integerField
  .custom((amount, helpers) =>
    Math.abs(amount) > MAX_AMOUNT
      ? rejectWithCode(helpers, 'amountTooLarge', {amount: MAX_AMOUNT})
      : amount,
  )
  .description('kuruş');
export const amountField = signedAmountField.positive();

export const createDecimalField = (decimals, maximum) =>
  Joi.number().strict().precision(decimals).max(maximum);
export const createChoiceField = choices => Joi.valid(...choices);

/** Makes `field` optional: an absent value, null and '' all become `defaultValue`. */
export const makeOptional = (field, defaultValue = null) =>
  field.empty(Joi.valid(null, '')).default(defaultValue);

export const flagField = makeOptional(Joi.boolean().strict(), false);
export const noteField = makeOptional(longTextField);

export const dateRangeFields = {
  from: dayField.empty(''),
  to: dayField
    .empty('')
    .custom((to, helpers) =>
      to < helpers.state.ancestors[0].from
        ? rejectWithCode(helpers, 'endBeforeStart')
        : to,
    ),
};

const FIELD_CODES = {
  'any.required': 'required',
  'any.only': 'invalidChoice',
  'array.max': 'tooManyItems',
  'array.min': 'required',
  'array.unique': 'duplicateItem',
  'number.base': 'invalidNumber',
  'number.integer': 'notInteger',
  'number.max': 'tooLarge',
  'number.min': 'tooSmall',
  'number.positive': 'notPositive',
  'number.precision': 'tooManyDecimals',
  'object.unknown': 'notAllowed',
  'string.email': 'invalidEmail',
  'string.empty': 'required',
  'string.max': 'tooLong',
  'string.min': 'tooShort',
};

function toFieldError({type, context}) {
  if (context.value === null && type !== 'object.unknown') {
    return {code: 'required'};
  }
  const code = FIELD_CODES[type] ?? 'invalidFormat';
  return (
    context.fieldError ??
    (context.limit === undefined ? {code} : {code, limit: context.limit})
  );
}

/** Returns {value} with defaults applied, or {errors} with the first error of each field path. */
export function validateFields(schema, input, options) {
  const {value, error} = schema.validate(input, {
    abortEarly: false,
    errors: {render: false},
    ...options,
  });
  if (!error) {
    return {value};
  }
  const entries = error.details.map(detail => [
    detail.path.join('.') || 'body',
    toFieldError(detail),
  ]);
  return {errors: Object.fromEntries(entries.reverse())};
}

/** Returns the validated value, or throws a 422. */
export function parseFields(schema, input = {}) {
  const {value, errors} = validateFields(schema, input);
  if (errors) {
    throw new DomainError('invalid', {fields: errors});
  }
  return value;
}
