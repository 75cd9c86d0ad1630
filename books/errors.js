// The API's error codes. The app translates each code; `message` is for developers.
export const ERRORS = {
  badRequest: {status: 400, message: 'The request could not be parsed.'},
  unauthorized: {
    status: 401,
    message: 'The bearer token is missing, expired or revoked.',
  },
  invalidCredentials: {
    status: 401,
    message: 'The email or password is incorrect.',
  },
  forbidden: {
    status: 403,
    message: "The user's role does not permit this action.",
  },
  businessRequired: {
    status: 403,
    message: 'The user does not belong to a business.',
  },
  notFound: {
    status: 404,
    message: 'The resource does not exist in this business.',
  },
  duplicateId: {
    status: 409,
    message: 'A record with this id exists or was deleted.',
  },
  idempotencyKeyReused: {
    status: 409,
    message: 'The Idempotency-Key was used for a different request.',
  },
  conflict: {
    status: 409,
    message: 'A field was changed to a different value since `base`.',
  },
  emailInUse: {status: 409, message: 'An account with this email exists.'},
  alreadyMember: {
    status: 409,
    message: 'The user already belongs to a business.',
  },
  memberExists: {
    status: 409,
    message: 'A member of this business has this email.',
  },
  ownsBusiness: {
    status: 409,
    message:
      'The owner cannot be removed or deleted while the business exists.',
  },
  plateInUse: {status: 409, message: 'Another vehicle has this plate.'},
  recordInUse: {
    status: 409,
    message:
      'The record is referenced or has an opening balance; archive it instead.',
  },
  tripInvoiced: {
    status: 409,
    message: 'The trip belongs to an issued invoice.',
  },
  tripCancelled: {
    status: 409,
    message: 'The trip is cancelled; reopen it first.',
  },
  tripNotCompleted: {
    status: 409,
    message: 'Only a completed trip can be invoiced.',
  },
  tripPriceChanged: {
    status: 409,
    message: "The line is not 1 × the trip's freightPrice.",
  },
  fuelLinkedToTrip: {
    status: 409,
    message:
      "A cost line of another vehicle's trip references this fuel entry.",
  },
  salaryExists: {
    status: 409,
    message: 'The driver already has a salary in this month.',
  },
  invoiceNumbersExhausted: {
    status: 409,
    message: 'The invoice sequence for this year is exhausted.',
  },
  cursorExpired: {
    status: 410,
    message: 'This database did not issue the cursor; download again.',
  },
  payloadTooLarge: {
    status: 413,
    message: 'The request body exceeds the size limit.',
  },
  unsupportedMediaType: {
    status: 415,
    message: 'The Content-Type is not supported.',
  },
  invalid: {
    status: 422,
    message: 'One or more fields are invalid; see `fields`.',
  },
  rateLimited: {status: 429, message: 'Too many requests; see Retry-After.'},
  invalidAudio: {
    status: 400,
    message: '`audio` is not a readable PCM WAV file.',
  },
  recordingTooLong: {
    status: 413,
    message: '`audio` exceeds the duration or size limit.',
  },
  noSpeech: {status: 422, message: '`audio` contains no speech.'},
  turnClosed: {
    status: 409,
    message: 'The assistant turn is already confirmed or discarded.',
  },
  speechUnavailable: {
    status: 503,
    message: 'The transcription server is not configured or did not answer.',
  },
  mailUnavailable: {
    status: 503,
    message: 'The SMTP server did not accept the mail; nothing was saved.',
  },
  databaseUnavailable: {status: 503, message: 'PostgreSQL did not answer.'},
  serverError: {
    status: 500,
    message: 'The server failed to process the request.',
  },
};

/** A rejection by a business rule. `fields` maps a field path to {code, ...values}. */
export class DomainError extends Error {
  constructor(code, {fields, current, retryAfterSeconds} = {}) {
    super(ERRORS[code].message);
    this.name = 'DomainError';
    this.code = code;
    this.status = ERRORS[code].status;
    this.fields = fields;
    this.current = current;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    return {
      code: this.code,
      message: this.message,
      fields: this.fields,
      current: this.current,
    };
  }
}

/** A 422 for the value at `path`. */
export const createFieldError = (path, code, values) =>
  new DomainError('invalid', {fields: {[path]: {code, ...values}}});

/** An error from ERRORS that a form shows beside the field at `path`. */
export const createStateError = (path, code, values) =>
  new DomainError(code, {fields: {[path]: {code, ...values}}});
