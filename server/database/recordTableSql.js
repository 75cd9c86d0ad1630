// SQL fragments for the migrations of record tables. Applied migrations depend on their output: only add to them.

/** A table with the columns that every record has. */
export const createRecordTable = (name, definitions) => `
  create table ${name} (
    business_id uuid not null references businesses on delete cascade,
    id uuid not null,
    entered_at timestamptz not null,
    created_by uuid,
    created_revision bigint not null,
    ${definitions},
    primary key (business_id, id)
  );`;

/** Deferred, so that the writes of one change may come in any order. */
export const defineForeignKey = (column, table) =>
  `foreign key (business_id, ${column}) references ${table} deferrable initially deferred`;

export const createIndexes = (table, columnLists) =>
  columnLists
    .map(columns => `create index on ${table} (business_id, ${columns});`)
    .join('\n');
