export const up = db =>
  db.raw(`
    create table ledger_entries (
      business_id uuid not null references businesses on delete cascade,
      record_type text not null,
      source_id uuid not null,
      position smallint not null,
      source_type text not null check (source_type in ('invoice', 'trip', 'fuel', 'manual', 'assistant')),
      date date not null,
      entered_at timestamptz not null,
      kind text not null check (kind in (
        'debit', 'collection', 'advance', 'salary', 'earning', 'payout', 'expense', 'income', 'transfer'
      )),
      category text,
      amount bigint not null check (amount > 0),
      effect bigint not null check (effect = 0 or (abs(effect) = amount and party_id is not null)),
      cash_effect bigint not null check (cash_effect = 0 or (abs(cash_effect) = amount and method = 'cash')),
      method payment_method,
      party_type party_type,
      party_id uuid,
      vehicle_id uuid,
      due_date date,
      note text,
      primary key (business_id, source_id, record_type, position)
    );
    create index on ledger_entries (business_id, party_type, party_id, date, entered_at, source_id, position)
      include (effect) where effect <> 0;
    create index on ledger_entries (business_id, date, entered_at, source_id, position)
      include (cash_effect) where cash_effect <> 0;
    create index on ledger_entries (business_id, date) include (kind, amount) where kind in ('income', 'expense');

    create table change_log (
      business_id uuid not null references businesses on delete cascade,
      revision bigint not null,
      id uuid not null,
      changed_at timestamptz not null,
      user_id uuid,
      type text not null,
      record_id uuid not null,
      action text not null,
      before jsonb,
      after jsonb,
      primary key (business_id, revision)
    );
    create index on change_log (business_id, record_id, revision);
    create index on change_log using gin ((after -> 'lines') jsonb_path_ops) where type = 'invoices';

    -- The revision that last wrote each record. A deleted record keeps its row as a tombstone.
    create table record_revisions (
      business_id uuid not null references businesses on delete cascade,
      type text not null,
      id uuid not null,
      revision bigint not null,
      is_deleted boolean not null,
      primary key (business_id, type, id)
    );
    create index on record_revisions (business_id, revision);

    -- Apart from the change log, because a request that changed nothing must also replay its first reply.
    create table idempotency_keys (
      business_id uuid not null references businesses on delete cascade,
      key text not null,
      request_hash text not null,
      revision bigint not null,
      record json,
      primary key (business_id, key)
    );
  `);
