import {RECORD_TYPES} from '@yolkasa/books/records/index';

const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

/** Compares with the server's record lists, which do not depend on the change feed. */
export async function expectPhonesToEqualServer(phones, client) {
  const {business} = await client.read('/me');
  for (const phone of phones) {
    expect(phone.getBooks().get('business')).toEqual(business);
  }
  for (const type of Object.keys(RECORD_TYPES)) {
    const {items} = await client.read(`/${type}?limit=500`);
    for (const phone of phones) {
      expect(indexById(phone.getBooks().list(type))).toEqual(indexById(items));
    }
  }
}

/** Returns the amounts of the server's records of `type`, oldest first. */
export async function readAmounts(client, type) {
  const {items} = await client.read(`/${type}?limit=500`);
  return items.map(item => item.amount).reverse();
}
