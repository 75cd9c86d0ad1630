// Bulk-loads generated books into a business. The write path would take minutes for 100,000 records.
import {randomUUID} from 'node:crypto';
import {listLedgerEntries} from '@yolkasa/books/postings';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {compareStrings} from '@yolkasa/books/store/ordering';

const BATCH_SIZE = 1000;

/** Returns [table, row] for everything that the server stores when it creates `record`. */
function listTableRows({type, record}, revision, userId) {
  const {lineField} = RECORD_TYPES[type];
  const {[lineField]: lines = [], ...columns} = record;
  const {id, enteredAt} = record;
  const table = type.replace('-', '_');
  const parentStatus = type === 'invoices' && {fkStatus: record.status};
  return [
    [table, {...columns, createdRevision: revision}],
    ...lines.map((line, position) => [
      `${table}_${lineField}`,
      {...line, ...parentStatus, parentId: id, position},
    ]),
    ...listLedgerEntries(type, record).map(entry => ['ledger_entries', entry]),
    ['record_revisions', {type, id, revision, isDeleted: false}],
    [
      'change_log',
      {
        revision,
        id: randomUUID(),
        changedAt: enteredAt,
        userId,
        type,
        recordId: id,
        action: 'create',
        after: record,
      },
    ],
  ];
}

export const importBooks = (db, businessId, books) =>
  db.transaction(async transaction => {
    const queryBusiness = () =>
      transaction('businesses').where({id: businessId});
    const {revision, ownerUid} = await queryBusiness().first();
    const items = Object.keys(RECORD_TYPES)
      .flatMap(type => books.list(type).map(record => ({type, record})))
      .sort((first, second) =>
        compareStrings(first.record.enteredAt, second.record.enteredAt),
      );
    const tableRows = items.flatMap((item, index) =>
      listTableRows(item, revision + index + 1, ownerUid),
    );

    for (const table of new Set(tableRows.map(([name]) => name))) {
      const rows = tableRows
        .filter(([name]) => name === table)
        .map(([, row]) => ({...row, businessId}));
      await transaction.batchInsert(table, rows, BATCH_SIZE);
    }
    await queryBusiness().update({
      revision: revision + items.length,
      invoiceCounters: books.get('business').invoiceCounters,
    });
  });
