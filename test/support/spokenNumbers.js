// Spells numbers out, independently of the parser's tables.
const TURKISH_UNITS = ',bir,iki,üç,dört,beş,altı,yedi,sekiz,dokuz'.split(',');
const TURKISH_TENS =
  ',on,yirmi,otuz,kırk,elli,altmış,yetmiş,seksen,doksan'.split(',');
const ENGLISH_UNITS =
  ',one,two,three,four,five,six,seven,eight,nine,ten,eleven,twelve,thirteen,fourteen,fifteen,sixteen,seventeen,eighteen,nineteen'.split(
    ',',
  );
const ENGLISH_TENS =
  ',,twenty,thirty,forty,fifty,sixty,seventy,eighty,ninety'.split(',');

const SCALE_WORDS = {
  tr: ['milyon', 'bin', ''],
  en: ['million', 'thousand', ''],
};

const GROUP_SPELLERS = {
  tr: (hundreds, rest) => [
    hundreds > 1 && TURKISH_UNITS[hundreds],
    hundreds > 0 && 'yüz',
    TURKISH_TENS[Math.floor(rest / 10)],
    TURKISH_UNITS[rest % 10],
  ],
  en: (hundreds, rest) => [
    hundreds > 0 && `${ENGLISH_UNITS[hundreds]} hundred`,
    hundreds > 0 && rest > 0 && 'and',
    ENGLISH_TENS[Math.floor(rest / 10)],
    ENGLISH_UNITS[rest < 20 ? rest : rest % 10],
  ],
};

/** Spells an integer from 1 to 999,999,999. With `useDigits`, only the scales are words: "38 bin 500". */
export function spellNumber(value, language, {useDigits = false} = {}) {
  return [1e6, 1e3, 1]
    .flatMap((scale, index) => {
      const group = Math.floor(value / scale) % 1000;
      if (group === 0) {
        return [];
      }
      const words = useDigits
        ? [group]
        : GROUP_SPELLERS[language](Math.floor(group / 100), group % 100);
      const isBareThousand = language === 'tr' && scale === 1e3 && group === 1;
      return [...(isBareThousand ? [] : words), SCALE_WORDS[language][index]];
    })
    .filter(Boolean)
    .join(' ');
}
