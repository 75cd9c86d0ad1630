import * as accounts from './migrations/001_accounts.js';
import * as records from './migrations/002_records.js';
import * as ledgerAndChangeLog from './migrations/003_ledger_and_change_log.js';
import * as assistantTurns from './migrations/004_assistant_turns.js';
import * as codesAndAttempts from './migrations/005_codes_and_attempts.js';

const MIGRATIONS = {
  '001_accounts': accounts,
  '002_records': records,
  '003_ledger_and_change_log': ledgerAndChangeLog,
  '004_assistant_turns': assistantTurns,
  '005_codes_and_attempts': codesAndAttempts,
};

const MIGRATION_LOCK_ID = 624;

async function rejectRollback() {
  throw new Error('Migrations are forward-only; restore a backup to go back.');
}

const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: async name => ({up: MIGRATIONS[name].up, down: rejectRollback}),
};

/** Knex's own lock fails a concurrent process, so an advisory lock makes it wait instead. */
export const migrateDatabase = db =>
  db.transaction(async lockTransaction => {
    await lockTransaction.raw('select pg_advisory_xact_lock(?)', [
      MIGRATION_LOCK_ID,
    ]);
    await db.migrate.latest({migrationSource});
  });
