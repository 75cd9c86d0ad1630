import {listLedgerEntries} from '@yolkasa/books/postings';
import {updateBusiness} from '../business/businessRepository.js';
import {deleteRecord, insertRecord, updateRecord} from './recordRepository.js';

const deleteLedgerEntries = ({db, businessId}, recordType, sourceId) =>
  db('ledgerEntries').where({businessId, recordType, sourceId}).delete();

async function insertLedgerEntries({db, businessId}, type, record) {
  const entries = listLedgerEntries(type, record);
  if (entries.length > 0) {
    await db('ledgerEntries').insert(
      entries.map(entry => ({...entry, businessId})),
    );
  }
}

/** Stores one write of a change with its ledger entries, and returns the write as stored. */
export async function storeWrite(scope, write, revision) {
  const {type, id, record} = write;
  if (type === 'business') {
    await updateBusiness(scope.db, id, record);
    return write;
  }
  if (record && !record.createdRevision) {
    const createdRecord = {...record, createdRevision: revision};
    await insertRecord(scope, type, createdRecord);
    await insertLedgerEntries(scope, type, createdRecord);
    return {...write, record: createdRecord};
  }
  await deleteLedgerEntries(scope, type, id);
  if (record) {
    await updateRecord(scope, type, record);
    await insertLedgerEntries(scope, type, record);
  } else {
    await deleteRecord(scope, type, id);
  }
  return write;
}
