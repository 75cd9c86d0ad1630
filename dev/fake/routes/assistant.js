// The assistant, with the server's own parser and answers.
import {parseFields} from '@yolkasa/books/validation';
import {v4 as createId} from 'uuid';
import {formatAnswer} from '../../../server/assistant/answers/formatAnswer.js';
import {parseUtterance} from '../../../server/assistant/parser/parseUtterance.js';
import {
  spokenTurnSchema,
  typedTurnSchema,
} from '../../../server/assistant/turnSchemas.js';
import {getReportFigures} from '../reportFigures.js';
import {discardTurn} from '../turns.js';

const getVocabulary = books => ({
  customers: books.list('customers'),
  drivers: books.list('drivers'),
  vehicles: books.list('vehicles'),
  locations: [
    ...new Set(
      ['origin', 'destination'].flatMap(field =>
        books.listValues('trips', field),
      ),
    ),
  ],
});

/** Returns {text, language, today} for a typed or a spoken command. */
async function readCommand({body, transcriber}) {
  if (!(body?.audio instanceof Blob)) {
    return parseFields(typedTurnSchema, body);
  }
  const {audio, ...fields} = body;
  const {language, today} = parseFields(spokenTurnSchema, fields);
  return {
    text: await transcriber.transcribe({audio, language}),
    language,
    today,
  };
}

async function createTurn(context) {
  const {tenant, books, timestamp} = context;
  const command = await readCommand(context);
  const today = command.today ?? context.today;
  const utterance = {...command, today, ...getVocabulary(books)};
  const {action, payload} = parseUtterance(utterance);
  if (action === 'report') {
    payload.answer = formatAnswer({
      ...utterance,
      payload,
      figures: getReportFigures(books, payload, today),
    });
  }
  const turn = {
    id: createId(),
    transcript: command.text,
    action,
    payload,
    state: 'proposed',
    createdAt: new Date(timestamp).toISOString(),
  };
  tenant.turns.set(turn.id, turn);
  return turn;
}

export const assistantRoutes = [
  {
    method: 'POST',
    path: '/assistant/turns',
    status: 201,
    acceptsMultipart: true,
    handle: createTurn,
  },
  {
    method: 'POST',
    path: '/assistant/turns/:id/discard',
    handle: ({tenant, id}) => discardTurn(tenant, id),
  },
];
