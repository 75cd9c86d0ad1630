// Sends many writes in few round trips, because a round trip costs more than a row.
// A plan is {prerequisites, statements}: two optional lists of Knex inserts, updates and deletes that have not run.

// Keeps the largest records under PostgreSQL's limit of 65,535 parameters in one query.
const BATCH_SIZE = 30;

/** The parts of a WITH query run in no fixed order and on one snapshot, so no two may write the same row. */
async function runStatements(db, statements) {
  for (let start = 0; start < statements.length; start += BATCH_SIZE) {
    const query = db.select(1);
    statements
      .slice(start, start + BATCH_SIZE)
      .forEach((statement, index) => query.with(`part${index}`, statement));
    await query;
  }
}

/** Runs the `prerequisites` of all `plans`, and then their `statements`. */
export async function runPlans(transaction, plans) {
  for (const stage of ['prerequisites', 'statements']) {
    await runStatements(
      transaction,
      plans.flatMap(plan => plan[stage] ?? []),
    );
  }
}

export const planRowInsert = ({db, businessId}, table, rows) => ({
  statements:
    rows.length > 0
      ? [db(table).insert(rows.map(row => ({...row, businessId})))]
      : [],
});
