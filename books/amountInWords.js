// Spells an amount of money, as an invoice prints it under its totals.
import {assertInteger} from './money.js';

const splitWords = text => ['', ...text.split(' ')];

const TURKISH_UNITS = splitWords('Bir İki Üç Dört Beş Altı Yedi Sekiz Dokuz');
const TURKISH_TENS = splitWords(
  'On Yirmi Otuz Kırk Elli Altmış Yetmiş Seksen Doksan',
);
const ENGLISH_UNITS = splitWords(
  'One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen',
);
const ENGLISH_TENS = splitWords(
  'Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety',
);

const joinWords = (words, separator = ' ') =>
  words.filter(Boolean).join(separator);

// Turkish omits "Bir" before "Yüz", and before "Bin" when the group is exactly one.
function spellTurkishGroup({hundreds, tens, units}, scale) {
  const isOneThousand = scale === 'Bin' && !hundreds && !tens && units === 1;
  return joinWords([
    hundreds > 1 && TURKISH_UNITS[hundreds],
    hundreds > 0 && 'Yüz',
    TURKISH_TENS[tens],
    !isOneThousand && TURKISH_UNITS[units],
    scale,
  ]);
}

const spellEnglishGroup = ({hundreds, tens, units}, scale) =>
  joinWords([
    hundreds > 0 && `${ENGLISH_UNITS[hundreds]} Hundred`,
    tens < 2
      ? ENGLISH_UNITS[tens * 10 + units]
      : joinWords([ENGLISH_TENS[tens], ENGLISH_UNITS[units]], '-'),
    scale,
  ]);

const GRAMMARS = {
  tr: {
    spellGroup: spellTurkishGroup,
    scales: splitWords('Bin Milyon'),
    zero: 'Sıfır',
    currency: 'Türk Lirası',
    conjunction: ' ',
  },
  en: {
    spellGroup: spellEnglishGroup,
    scales: splitWords('Thousand Million'),
    zero: 'Zero',
    currency: 'Turkish Lira',
    conjunction: ' and ',
  },
};

function spellInteger(value, {spellGroup, scales, zero}) {
  const groups = scales.map((scale, index) => {
    const group = Math.floor(value / 1000 ** index) % 1000;
    const digits = {
      hundreds: Math.floor(group / 100),
      tens: Math.floor(group / 10) % 10,
      units: group % 10,
    };
    return group > 0 && spellGroup(digits, scale);
  });
  return joinWords(groups.reverse()) || zero;
}

/** `amount` is in kuruş, from 0 to MAX_AMOUNT. */
export function spellAmount(amount, language) {
  const grammar = GRAMMARS[language];
  const lira = Math.floor(assertInteger(amount) / 100);
  const kurus = amount % 100;
  return joinWords(
    [
      `${spellInteger(lira, grammar)} ${grammar.currency}`,
      kurus > 0 && `${spellInteger(kurus, grammar)} Kuruş`,
    ],
    grammar.conjunction,
  );
}
