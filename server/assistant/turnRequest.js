// Reads the body of POST /assistant/turns, which is JSON or multipart.
import {DomainError} from '@yolkasa/books/errors';
import {parseFields} from '@yolkasa/books/validation';
import {MAX_RECORDING_BYTES} from './speech/recording.js';
import {spokenTurnSchema, typedTurnSchema} from './turnSchemas.js';

const MULTIPART_LIMITS = {
  files: 1,
  fileSize: MAX_RECORDING_BYTES,
  fields: 8,
  fieldSize: 8192,
};

async function readParts(request) {
  const entries = [];
  try {
    for await (const part of request.parts({limits: MULTIPART_LIMITS})) {
      entries.push([
        part.fieldname,
        part.file ? await part.toBuffer() : part.value,
      ]);
    }
  } catch (error) {
    // The multipart parser reports a malformed body as a plain Error, which would become a 500.
    throw new DomainError(
      error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? 'recordingTooLong'
        : 'badRequest',
    );
  }
  return Object.fromEntries(entries);
}

/** Returns {language, today} with either `text` or `audio`, a Buffer. */
export async function readTurnRequest(request) {
  const body = request.isMultipart() ? await readParts(request) : request.body;
  if (!Buffer.isBuffer(body?.audio)) {
    return parseFields(typedTurnSchema, body);
  }
  const {audio, ...fields} = body;
  return {...parseFields(spokenTurnSchema, fields), audio};
}
