// The app offers these sentences, so the server's parser must understand every one.
import {parseUtterance} from '../../server/assistant/parser/parseUtterance.js';
import en from '../../src/translations/en/assistant.js';
import tr from '../../src/translations/tr/assistant.js';

const customerId = 'customer-id';

const EXPECTED_RESULTS = {
  trip: {action: 'addTrip', payload: {tonnage: 24, freightPrice: 2_160_000}},
  collection: {
    action: 'collect',
    payload: {customerId, amount: 500_000, method: 'cash'},
  },
  balance: {action: 'report', payload: {metric: 'customerBalance', customerId}},
  cash: {action: 'report', payload: {metric: 'cash'}},
  fuel: {action: 'report', payload: {metric: 'fuel', from: '2027-01-01'}},
};

describe.each(Object.entries({en, tr}))('in %s', (language, {examples}) => {
  test.each(Object.entries(examples))('the %s example parses', (key, text) => {
    const result = parseUtterance({
      text: text.replace('{{customer}}', 'Akın Lojistik'),
      language,
      today: '2027-01-07',
      customers: [{id: customerId, title: 'Akın Lojistik Ltd. Şti.'}],
      drivers: [],
      vehicles: [],
      suppliers: [],
      locations: [],
    });

    expect(result).toMatchObject(EXPECTED_RESULTS[key]);
  });
});
