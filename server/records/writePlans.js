import {listLedgerEntries} from '@yolkasa/books/postings';
import {updateBusiness} from '../business/businessRepository.js';
import {planRowInsert} from '../database/plans.js';
import {
  listDeletePlans,
  listInsertPlans,
  listUpdatePlans,
} from './recordRepository.js';

const planLedgerDelete = ({db, businessId}, recordType, sourceId) => ({
  prerequisites: [
    db('ledgerEntries').where({businessId, recordType, sourceId}).delete(),
  ],
});

const planLedgerInsert = (scope, type, record) =>
  planRowInsert(scope, 'ledgerEntries', listLedgerEntries(type, record));

/** Returns `write` as it is stored: a new record gains its `createdRevision`. */
export function addCreatedRevision(write, revision) {
  const {type, record} = write;
  return type !== 'business' && record && !record.createdRevision
    ? {...write, record: {...record, createdRevision: revision}}
    : write;
}

/** Returns the plans that store one write of the change `revision`, with its ledger entries. */
export function listWritePlans(scope, {type, id, record}, revision) {
  if (type === 'business') {
    // A prerequisite, because the change log's plan updates the same row.
    return [{prerequisites: [updateBusiness(scope.db, id, record)]}];
  }
  if (!record) {
    return [
      planLedgerDelete(scope, type, id),
      ...listDeletePlans(scope, type, id),
    ];
  }
  const recordPlans =
    record.createdRevision === revision
      ? listInsertPlans(scope, type, record)
      : [
          planLedgerDelete(scope, type, id),
          ...listUpdatePlans(scope, type, record),
        ];
  return [...recordPlans, planLedgerInsert(scope, type, record)];
}
