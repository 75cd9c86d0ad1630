import {buildPrompt} from './prompt.js';

const VOCABULARY = {
  customers: [
    {title: 'Akın Lojistik Ltd. Şti.'},
    {title: 'Eski Müşteri', archived: true},
  ],
  drivers: [{name: 'Hasan Kaya'}],
  vehicles: [{plate: '35 ABC 123'}],
  locations: ['İscehisar'],
};
const MANY_CUSTOMERS = Array.from({length: 500}, (_, index) => ({
  title: `Öztürk${index} Gıda`,
}));

test('lists the active names without legal suffixes', () => {
  expect(buildPrompt(VOCABULARY, 'en')).toBe(
    'Trip, freight, tons, lira, cheque, Akın Lojistik, İscehisar, Hasan Kaya, 35 ABC 123.',
  );
});

test('stays within 490 bytes', () => {
  expect(
    Buffer.byteLength(
      buildPrompt({...VOCABULARY, customers: MANY_CUSTOMERS}, 'tr'),
    ),
  ).toBeLessThanOrEqual(490);
});

test('keeps the other names when the customers do not all fit', () => {
  expect(
    buildPrompt({...VOCABULARY, customers: MANY_CUSTOMERS}, 'tr'),
  ).toContain('İscehisar, Hasan Kaya, 35 ABC 123');
});
