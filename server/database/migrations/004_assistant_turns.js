export const up = db =>
  db.raw(`
    create table assistant_turns (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      user_id uuid not null references users on delete cascade,
      transcript text not null,
      action text not null check (action in ('addTrip', 'collect', 'report', 'unknown')),
      payload jsonb not null,
      state text not null check (state in ('proposed', 'confirmed', 'discarded')),
      created_at timestamptz not null,
      primary key (business_id, id)
    );
  `);
