export const up = db =>
  db.raw(`
    create table reset_codes (
      email text primary key references users (email) on delete cascade,
      code_hash text not null,
      attempt_count smallint not null,
      expires_at timestamptz not null
    );

    create table invites (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      email text not null,
      code_hash text not null,
      attempt_count smallint not null,
      sent_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (business_id, id),
      unique (business_id, email)
    );
    create index on invites (email);

    -- One row for each wrong password or mailed code that still counts against a quota.
    create table quota_uses (
      id uuid primary key,
      key text not null,
      expires_at timestamptz not null
    );
    create index on quota_uses (key, expires_at);
  `);
