import {spellAmount} from './amountInWords.js';
import {MAX_AMOUNT} from './limits.js';

test.each([
  [0, 'Sıfır Türk Lirası'],
  [5, 'Sıfır Türk Lirası Beş Kuruş'],
  [100, 'Bir Türk Lirası'],
  [10_000, 'Yüz Türk Lirası'],
  [100_000, 'Bin Türk Lirası'],
  [1_160_000, 'On Bir Bin Altı Yüz Türk Lirası'],
  [10_100_101, 'Yüz Bir Bin Bir Türk Lirası Bir Kuruş'],
  [100_000_000, 'Bir Milyon Türk Lirası'],
  [100_100_050, 'Bir Milyon Bin Türk Lirası Elli Kuruş'],
  [
    MAX_AMOUNT,
    'Dokuz Yüz Doksan Dokuz Milyon Dokuz Yüz Doksan Dokuz Bin Dokuz Yüz Doksan Dokuz Türk Lirası Doksan Dokuz Kuruş',
  ],
])('spells %i kuruş in Turkish', (amount, expected) => {
  expect(spellAmount(amount, 'tr')).toBe(expected);
});

test.each([
  [0, 'Zero Turkish Lira'],
  [1_019, 'Ten Turkish Lira and Nineteen Kuruş'],
  [100_000, 'One Thousand Turkish Lira'],
  [1_160_000, 'Eleven Thousand Six Hundred Turkish Lira'],
  [
    1_465_074,
    'Fourteen Thousand Six Hundred Fifty Turkish Lira and Seventy-Four Kuruş',
  ],
  [200_000_100, 'Two Million One Turkish Lira'],
])('spells %i kuruş in English', (amount, expected) => {
  expect(spellAmount(amount, 'en')).toBe(expected);
});
