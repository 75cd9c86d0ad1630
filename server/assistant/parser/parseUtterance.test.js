// The sentences here and in sentences/ are model-written and model-labelled. None came from a recording.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseUtterance} from './parseUtterance.js';

// A Thursday.
const TODAY = '2027-01-07';

/** Each record's id is its name, so that the expected payloads are readable. */
const createFirm = (titles, names, plates) => ({
  customers: titles.map(title => ({id: title, title})),
  drivers: names.map(name => ({id: name, name})),
  vehicles: plates.map(plate => ({id: plate, plate})),
});

const FIRM = createFirm(
  [
    'Akın Lojistik Ltd. Şti.',
    'Öztürk Gıda A.Ş.',
    'Işık Mermer',
    'Ege Çimento',
    'Demir Yapı',
  ],
  ['Mehmet Yılmaz', 'İbrahim Çelik', 'Hasan Kaya'],
  ['35 ABC 123', '34 KLM 456', '06 TR 789'],
);

// Its names are also provinces, months and numbers, and overlap each other.
const AMBIGUOUS_FIRM = createFirm(
  [
    'Yılmaz Nakliyat San. ve Tic. Ltd. Şti.',
    'Aydın Tekstil',
    'Bursa Çelik A.Ş.',
    'Üç Yıldız Tarım',
    'Karadeniz Un',
    'Karadeniz Yem',
    'Şahinler İnşaat',
    'MNG Kargo',
    'Hacı Ömer Oğulları',
    'Ali Veli Hafriyat',
    '3M Ambalaj',
    'Güneş Seramik',
  ],
  [
    'Mehmet Yılmaz',
    'Mehmet Öz',
    'Ali Demir',
    'Kasım Aydın',
    'Ramazan Güler',
    'Hüseyin Çakır',
  ],
  ['16 K 4521', '16 BRS 900', '42 AT 24', '34 FB 1907', '07 ON 150'],
);

const parseSentence = (text, options) =>
  parseUtterance({text, language: 'tr', today: TODAY, ...FIRM, ...options});

function readCases(fileName) {
  const [, ...lines] = readFileSync(
    path.join(__dirname, 'sentences', fileName),
    'utf8',
  )
    .trim()
    .split('\n');
  return lines.map(line => line.split('\t'));
}

describe.each([
  ['trips.tsv', FIRM],
  ['collections.tsv', FIRM],
  ['reports.tsv', FIRM],
  ['unknown.tsv', FIRM],
  ['independent.tsv', FIRM],
  ['ambiguous.tsv', AMBIGUOUS_FIRM],
])('%s', (fileName, firm) => {
  test.each(readCases(fileName))(
    '%s: %s',
    (language, text, action, payload) => {
      expect(parseSentence(text, {language, ...firm})).toStrictEqual({
        action,
        payload: JSON.parse(payload),
      });
    },
  );
});

describe("the business's records", () => {
  const archivedCustomer = {id: 'archived', title: 'Akın Gıda', archived: true};

  test('supply the spelling of its own locations', () => {
    const {payload} = parseSentence('gebze osbden bursaya 24 ton', {
      locations: ['Gebze OSB'],
    });
    expect(payload.origin).toBe('Gebze OSB');
  });

  test('give an active customer priority over an archived one', () => {
    const customers = [
      archivedCustomer,
      {id: 'active', title: 'Akın Lojistik'},
    ];
    expect(
      parseSentence('Akın 5 bin ödedi', {customers}).payload.customerId,
    ).toBe('active');
  });

  test('never put an archived customer on a new trip', () => {
    const {payload} = parseSentence("Akın için İzmir'den Bursa'ya", {
      customers: [archivedCustomer],
    });
    expect(payload).toEqual({origin: 'İzmir', destination: 'Bursa'});
  });

  test('identify the only vehicle of a type', () => {
    const vehicles = [{id: 'rigid', plate: '06 TR 789', type: 'Kırkayak'}];
    expect(
      parseSentence("kırkayakla İzmir'den Bursa'ya", {vehicles}).payload
        .vehicleId,
    ).toBe('rigid');
  });

  test.each([...FIRM.customers, ...AMBIGUOUS_FIRM.customers])(
    'match the full title $title',
    ({id, title}) => {
      const customers = [...FIRM.customers, ...AMBIGUOUS_FIRM.customers];
      const parsePayload = (text, language) =>
        parseSentence(text, {customers, language}).payload;
      const collection = {customerId: id, amount: 500_000, method: 'cash'};
      const report = {customerId: id, metric: 'customerBalance'};
      expect(parsePayload(`${title} 5 bin lira nakit ödedi`, 'tr')).toEqual(
        collection,
      );
      expect(parsePayload(`${title} paid 5,000 lira in cash`, 'en')).toEqual(
        collection,
      );
      expect(parsePayload(`${title} bize ne kadar borçlu?`, 'tr')).toEqual(
        report,
      );
      expect(parsePayload(`How much does ${title} owe us?`, 'en')).toEqual(
        report,
      );
    },
  );
});

test('reads a Turkish sentence when the app is in English', () => {
  expect(
    parseSentence("Akın'dan on bin nakit aldım", {language: 'en'}).payload
      .amount,
  ).toBe(1_000_000);
});

test('reads decomposed letters and typographic apostrophes', () => {
  const text = "Öztürk'ten beş yüz lira aldım";
  expect(parseSentence(text.normalize('NFD').replace("'", '’'))).toEqual(
    parseSentence(text),
  );
});

test.each([
  ['contradicts the rate', '24 ton tonu 900 toplam 25 bin'],
  ['includes VAT', '24 ton KDV dahil 24 bin'],
  ['exceeds the amount limit', '24 ton 5 milyar lira'],
  ['may have lost its "bin"', '24 ton navlun 38'],
  ['is really an unknown plate', '24 ton 16 XY 9999'],
])('leaves out a price that %s', (_, text) => {
  expect(parseSentence(`İzmir'den Bursa'ya ${text}`).payload).toEqual({
    origin: 'İzmir',
    destination: 'Bursa',
    tonnage: 24,
  });
});
