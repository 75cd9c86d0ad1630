import {DomainError} from '@yolkasa/books/errors';
import {addNextInvoiceNo} from '@yolkasa/books/records/business';

const toRecord = (
  {revision, changedAt, salariesAccruedThrough, ...record},
  today,
) => addNextInvoiceNo(record, today);

const toRow = ({nextInvoiceNo, ...row}) => row;

export async function findBusiness(db, id, today) {
  const row = await db('businesses').where({id}).first();
  return row && toRecord(row, today);
}

/** Locks the business's row until `transaction` ends, which serializes all writes to its books. */
export async function lockBusiness(transaction, id, today) {
  const row = await transaction('businesses')
    .where({id})
    .forNoKeyUpdate()
    .first();
  if (!row) {
    throw new DomainError('unauthorized');
  }
  const {revision, changedAt, salariesAccruedThrough} = row;
  return {
    business: toRecord(row, today),
    revision,
    changedAt,
    salariesAccruedThrough,
  };
}

export const insertBusiness = (transaction, record, month) =>
  transaction('businesses').insert({
    ...toRow(record),
    changedAt: record.createdAt,
    salariesAccruedThrough: month,
  });

export const updateBusiness = (transaction, id, values) =>
  transaction('businesses').where({id}).update(toRow(values));
