export const up = db =>
  db.raw(`
    create domain signed_amount as bigint check (abs(value) <= 99999999999);
    create domain unsigned_amount as signed_amount check (value >= 0);
    create domain positive_amount as signed_amount check (value > 0);
    create domain vat_rate as smallint check (value in (0, 1, 10, 20));

    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text not null,
      language text not null check (language in ('tr', 'en')),
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table businesses (
      id uuid primary key,
      name text not null,
      tax_no text not null,
      tax_office text not null,
      default_vat vat_rate not null,
      invoice_prefix text not null,
      invoice_counters jsonb not null,
      address text,
      phone text,
      iban text,
      withholding_limit unsigned_amount not null,
      owner_uid uuid not null references users,
      created_at timestamptz not null,
      revision bigint not null default 0,
      changed_at timestamptz not null,
      salaries_accrued_through text not null
    );

    create table members (
      business_id uuid not null references businesses on delete cascade,
      user_id uuid not null unique references users on delete cascade,
      role text not null check (role in ('owner', 'staff')),
      joined_at timestamptz not null,
      primary key (business_id, user_id)
    );
  `);
