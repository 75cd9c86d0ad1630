// Turns one sentence or recording into a stored proposal. It writes nothing to the books.
import {randomUUID} from 'node:crypto';
import {toDay} from '@yolkasa/books/days';
import {readSnapshot} from '../database/connect.js';
import {formatAnswer} from './answers/formatAnswer.js';
import {fetchReportFigures} from './answers/reportFigures.js';
import {parseUtterance} from './parser/parseUtterance.js';
import {transcribeRecording} from './speech/transcribeRecording.js';
import {insertTurn} from './turnRepository.js';
import {fetchVocabulary} from './vocabulary.js';

export async function createTurn(
  {db, clock, transcriber},
  {businessId, userId},
  request,
) {
  const {text, audio, language} = request;
  const today = request.today ?? toDay(clock.now());
  // Not a transaction: no connection may be held while the speech server works.
  const scope = {db, businessId};
  const vocabulary = await fetchVocabulary(scope);
  const transcript =
    text ??
    (await transcribeRecording(transcriber, {audio, language, vocabulary}));
  const {action, payload} = parseUtterance({
    text: transcript,
    language,
    today,
    ...vocabulary,
  });
  if (action === 'report') {
    const figures = await readSnapshot(db, businessId, snapshot =>
      fetchReportFigures(snapshot, payload, today),
    );
    payload.answer = formatAnswer({
      payload,
      figures,
      language,
      today,
      ...vocabulary,
    });
  }
  return insertTurn(scope, {
    id: randomUUID(),
    userId,
    transcript,
    action,
    payload,
    createdAt: new Date(clock.now()).toISOString(),
  });
}
