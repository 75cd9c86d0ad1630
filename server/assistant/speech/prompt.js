// The prompt that shows the speech model how the business's names are spelt.
import {shortenTitle} from '@yolkasa/books/text';

// Whisper keeps 224 tokens of a prompt. Turkish names take about one token for 2.2 UTF-8 bytes.
const MAX_PROMPT_BYTES = 490;

// No amounts here: Whisper sometimes repeats its prompt, and that must not become a proposal.
const TRADE_TERMS = {
  tr: ['Sefer', 'navlun', 'ton', 'lira', 'tahsilat', 'havale', 'çek'],
  en: ['Trip', 'freight', 'tons', 'lira', 'cheque'],
};

const listActive = (records, field) =>
  records.filter(record => !record.archived).map(record => record[field]);

/** Takes one item from each list in turn, so that a long list cannot displace the others. */
function interleaveLists(lists) {
  const length = Math.max(...lists.map(list => list.length));
  return Array.from({length}, (_, index) => lists.map(list => list[index]))
    .flat()
    .filter(Boolean);
}

export function buildPrompt(
  {customers, drivers, vehicles, locations},
  language,
) {
  const names = interleaveLists([
    listActive(customers, 'title').map(shortenTitle),
    locations,
    listActive(drivers, 'name'),
    listActive(vehicles, 'plate'),
  ]);
  let prompt = TRADE_TERMS[language].join(', ');
  for (const name of new Set(names)) {
    const extended = `${prompt}, ${name}`;
    if (Buffer.byteLength(extended) < MAX_PROMPT_BYTES) {
      prompt = extended;
    }
  }
  return `${prompt}.`;
}
