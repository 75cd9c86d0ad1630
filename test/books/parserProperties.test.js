import {isValidDay} from '@yolkasa/books/days';
import {formatMoney, formatNumber, LANGUAGES} from '@yolkasa/books/format';
import {MAX_AMOUNT, MAX_NOTE_LENGTH, MAX_TONNAGE} from '@yolkasa/books/limits';
import fc from 'fast-check';
import {parseUtterance} from '../../server/assistant/parser/parseUtterance.js';
import {spellNumber} from '../support/spokenNumbers.js';

const OPTIONS = {seed: 7, numRuns: 120};
const FIRM = {
  customers: [{id: 'customer', title: 'Akın Lojistik'}],
  drivers: [{id: 'driver', name: 'Hasan Kaya'}],
  vehicles: [{id: 'vehicle', plate: '35 ABC 123'}],
};
const COLLECTIONS = {
  tr: amount => `Akın'dan ${amount} aldım`,
  en: amount => `Akin paid ${amount}`,
};
const ROUTES = {tr: "İzmir'den Bursa'ya", en: 'Izmir to Bursa'};

const parsePayload = (text, language, today = '2027-01-07') =>
  parseUtterance({text, language, today, ...FIRM}).payload;
const parseAmount = (amount, language) =>
  parsePayload(COLLECTIONS[language](amount), language).amount;

const liraArbitrary = fc.oneof(
  ...[999, 999_999, 999_999_999].map(max => fc.integer({min: 1, max})),
);

describe.each(LANGUAGES)('in %s', language => {
  test('a spoken amount parses back', () => {
    const property = fc.property(
      liraArbitrary,
      fc.nat(99),
      fc.boolean(),
      (lira, kurus, useDigits) => {
        const fraction =
          kurus > 0 ? ` ${spellNumber(kurus, language)} kuruş` : '';
        expect(
          parseAmount(
            `${spellNumber(lira, language, {useDigits})} lira${fraction}`,
            language,
          ),
        ).toBe(lira * 100 + kurus);
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('an amount parses back in either separator style', () => {
    const property = fc.property(
      liraArbitrary,
      fc.nat(99),
      fc.constantFrom(...LANGUAGES),
      (lira, kurus, style) => {
        const amount = lira * 100 + kurus;
        expect(parseAmount(formatMoney(amount, style), language)).toBe(amount);
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('a weight parses back from spoken kilograms or written tonnes', () => {
    const property = fc.property(
      fc.integer({min: 1, max: MAX_TONNAGE * 1000}),
      fc.boolean(),
      (kilograms, isSpoken) => {
        const weight = isSpoken
          ? `${spellNumber(kilograms, language)} kilo`
          : `${formatNumber(kilograms / 1000, language)} ton`;
        expect(
          parsePayload(`${ROUTES[language]} ${weight}`, language).tonnage,
        ).toBe(kilograms / 1000);
      },
    );
    fc.assert(property, OPTIONS);
  });
});

test('a Turkish amount written as one word parses back', () => {
  const property = fc.property(liraArbitrary, lira => {
    expect(
      parseAmount(`${spellNumber(lira, 'tr').replaceAll(' ', '')} lira`, 'tr'),
    ).toBe(lira * 100);
  });
  fc.assert(property, OPTIONS);
});

test('the parts of a Turkish trip may come in any order', () => {
  const parts = [
    "İzmir'den",
    "Bursa'ya",
    'yirmi dört ton',
    'tonu dokuz yüz',
    'Akın için',
    'Hasan',
    '35 ABC 123',
    'yarın',
  ];
  const property = fc.property(
    fc.shuffledSubarray(parts, {minLength: parts.length}),
    shuffled => {
      expect(parsePayload(shuffled.join(' '), 'tr')).toEqual({
        origin: 'İzmir',
        destination: 'Bursa',
        date: '2027-01-08',
        tonnage: 24,
        ratePerTonne: 90_000,
        freightPrice: 2_160_000,
        customerId: 'customer',
        driverId: 'driver',
        vehicleId: 'vehicle',
      });
    },
  );
  fc.assert(property, OPTIONS);
});

describe('random text', () => {
  const WORDS = `
    İzmir'den Bursa'ya Akın Akın'dan Hasan ABC 123 35 0 1 15 31 900 2027 24,5 38.000 1.2.3 99999999999999999999999
    31.02.2027 9999-12-31 14:30 bir on yüz bin milyon buçuk yarım virgül ton tonu kilo lira kuruş brüt dara net yok
    değil aldım ödedi çek vade gün ay ayın hafta yıl geçen gelecek son sonu önce Şubat Aralık salı ne kadar gelir borç
    from to at a the of and half point hundred thousand k oh paid due no not last next March second how , . ? - ₺ % ' constructor
  `
    .trim()
    .split(/\s+/);
  const isAmount = value =>
    Number.isInteger(value) && value > 0 && value <= MAX_AMOUNT;
  const FIELD_CHECKS = {
    amount: isAmount,
    ratePerTonne: isAmount,
    freightPrice: isAmount,
    tonnage: value => value > 0 && value <= MAX_TONNAGE,
    date: isValidDay,
    dueDate: isValidDay,
    from: isValidDay,
    to: isValidDay,
  };
  const isValidField = ([name, value]) =>
    FIELD_CHECKS[name]?.(value) ?? typeof value === 'string';

  test('gives only valid fields', () => {
    const textArbitrary = fc.oneof(
      {
        weight: 5,
        arbitrary: fc
          .array(fc.constantFrom(...WORDS), {maxLength: 14})
          .map(words => words.join(' ')),
      },
      {weight: 1, arbitrary: fc.string({unit: 'binary'})},
    );
    const todayArbitrary = fc.constantFrom(
      '2000-01-01',
      '2028-02-29',
      '2099-12-31',
    );
    const property = fc.property(
      textArbitrary,
      fc.constantFrom(...LANGUAGES),
      todayArbitrary,
      (text, language, today) => {
        expect(
          Object.entries(parsePayload(text, language, today)).filter(
            field => !isValidField(field),
          ),
        ).toEqual([]);
      },
    );
    fc.assert(property, {...OPTIONS, numRuns: 400});
  });

  test.each([
    '9',
    '1 ',
    '1.',
    'a',
    'a ',
    'bin',
    'yok ',
    '900 yok ',
    'tonu 1 ',
    'Akın ',
    "Of'tan ",
  ])('of repeated "%s" at the length limit does not stall', fragment => {
    const startUsage = process.cpuUsage();
    parsePayload(fragment.repeat(MAX_NOTE_LENGTH / fragment.length), 'tr');
    expect(process.cpuUsage(startUsage).user).toBeLessThan(5_000_000);
  });
});
