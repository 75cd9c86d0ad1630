import {
  createIndexes,
  createRecordTable,
  defineForeignKey,
} from '../recordTableSql.js';

const LIST_ORDER = 'date, entered_at, id';

const COMMON_PARTY_COLUMNS = `
  phone text,
  opening_balance signed_amount not null,
  archived boolean not null`;

const PARTY_TYPES = ['customer', 'driver', 'supplier'];

// party_id may name one of three tables, so each gets a generated column to carry its foreign key.
const PARTY_FOREIGN_KEYS = PARTY_TYPES.map(
  type => `
      fk_${type}_id uuid generated always as (case when party_type = '${type}' then party_id end) stored,
      ${defineForeignKey(`fk_${type}_id`, `${type}s`)}`,
).join(',');

// Without these, deleting a party scans the table to check its foreign key.
const createPartyKeyIndexes = table =>
  PARTY_TYPES.map(
    type =>
      `create index on ${table} (business_id, fk_${type}_id) where fk_${type}_id is not null;`,
  ).join('\n');

const TRANSFER_COLUMNS = `
  party_type party_type not null,
  party_id uuid not null,
  date date not null,
  amount positive_amount not null,
  method payment_method not null,
  note text,
  ${PARTY_FOREIGN_KEYS}`;

const STATEMENTS = [
  `create domain party_type as text check (value in ('customer', 'driver', 'supplier'));
   create domain payment_method as text check (value in ('cash', 'bank', 'cheque'));
   create domain odometer as integer check (value between 0 and 9999999);`,

  createRecordTable(
    'vehicles',
    `plate text not null,
     plate_key text not null,
     type text not null,
     start_odometer odometer not null,
     inspection_due date,
     insurance_due date,
     archived boolean not null,
     unique (business_id, plate_key)`,
  ),
  createRecordTable(
    'drivers',
    `name text not null,
     monthly_salary unsigned_amount not null,
     per_trip_pay unsigned_amount not null,
     salary_from text not null,
     closed_salary_months text[] not null,
     ${COMMON_PARTY_COLUMNS}`,
  ),
  createRecordTable(
    'customers',
    `title text not null,
     tax_no text,
     tax_office text,
     address text,
     term_days integer not null check (term_days >= 0),
     ${COMMON_PARTY_COLUMNS}`,
  ),
  createRecordTable(
    'suppliers',
    `title text not null, ${COMMON_PARTY_COLUMNS}`,
  ),

  createRecordTable(
    'fuel',
    `vehicle_id uuid not null,
     date date not null,
     time text,
     litres numeric(7, 3) not null check (litres > 0),
     amount positive_amount not null,
     odometer odometer not null,
     paid_cash boolean not null,
     partial boolean not null,
     supplier_id uuid,
     driver_id uuid,
     check (paid_cash::int + num_nonnulls(supplier_id, driver_id) <= 1),
     ${defineForeignKey('vehicle_id', 'vehicles')},
     ${defineForeignKey('supplier_id', 'suppliers')},
     ${defineForeignKey('driver_id', 'drivers')}`,
  ),
  createIndexes('fuel', [
    LIST_ORDER,
    'vehicle_id, date',
    'supplier_id',
    'driver_id',
  ]),

  createRecordTable(
    'invoices',
    `number text not null,
     customer_id uuid not null,
     date date not null,
     due_date date not null,
     status text not null check (status in ('issued', 'void')),
     vat_rate vat_rate not null,
     withholding_num smallint not null check (withholding_num between 0 and 10),
     stopaj_rate numeric(5, 2) not null check (stopaj_rate between 0 and 100),
     net positive_amount not null,
     vat unsigned_amount not null,
     withheld unsigned_amount not null,
     stopaj unsigned_amount not null,
     payable unsigned_amount not null check (payable = net + vat - withheld - stopaj),
     seller jsonb not null,
     buyer jsonb not null,
     unique (business_id, number),
     unique (business_id, id, status),
     ${defineForeignKey('customer_id', 'customers')}`,
  ),
  createIndexes('invoices', [LIST_ORDER, 'customer_id']),

  createRecordTable(
    'trips',
    `date date not null,
     origin text not null,
     destination text not null,
     customer_id uuid not null,
     vehicle_id uuid not null,
     driver_id uuid not null,
     tonnage numeric(6, 3) check (tonnage > 0),
     rate_per_tonne positive_amount,
     freight_price positive_amount not null,
     on_account boolean not null,
     note text,
     status text not null check (status in ('planned', 'completed', 'invoiced', 'cancelled')),
     driver_pay unsigned_amount,
     cost_entered_at jsonb not null,
     invoice_id uuid,
     turn_id uuid,
     check ((status = 'invoiced') = (invoice_id is not null)),
     check ((status in ('completed', 'invoiced')) = (driver_pay is not null)),
     ${defineForeignKey('customer_id', 'customers')},
     ${defineForeignKey('vehicle_id', 'vehicles')},
     ${defineForeignKey('driver_id', 'drivers')},
     ${defineForeignKey('invoice_id', 'invoices')}`,
  ),
  createIndexes('trips', [
    LIST_ORDER,
    'customer_id',
    'vehicle_id',
    'driver_id',
    'invoice_id',
  ]),

  `create table trips_costs (
     business_id uuid not null,
     parent_id uuid not null,
     position smallint not null,
     id uuid not null,
     kind text not null check (kind in ('fuel', 'toll', 'driverPay', 'other')),
     amount positive_amount not null,
     note text,
     paid_by text check (paid_by in ('cash', 'bank', 'driver')),
     date date check ((date is null) = (paid_by is null)),
     driver_id uuid,
     fuel_entry_id uuid check (fuel_entry_id is null or (kind = 'fuel' and paid_by is null)),
     primary key (business_id, parent_id, position),
     foreign key (business_id, parent_id) references trips on delete cascade,
     ${defineForeignKey('driver_id', 'drivers')},
     ${defineForeignKey('fuel_entry_id', 'fuel')}
   );
   create index on trips_costs (business_id, fuel_entry_id) where fuel_entry_id is not null;
   create index on trips_costs (business_id, driver_id) where driver_id is not null;`,

  // The invoice's status cascades to its lines, so a trip is unique among issued invoices only.
  `create table invoices_lines (
     business_id uuid not null,
     parent_id uuid not null,
     position smallint not null,
     description text not null,
     qty numeric(12, 3) not null check (qty > 0),
     unit_price positive_amount not null,
     trip_id uuid,
     fk_status text not null default 'issued',
     fk_issued_trip_id uuid generated always as (case when fk_status = 'issued' then trip_id end) stored,
     primary key (business_id, parent_id, position),
     unique (business_id, fk_issued_trip_id),
     foreign key (business_id, parent_id, fk_status) references invoices (business_id, id, status)
       on update cascade on delete cascade,
     ${defineForeignKey('fk_issued_trip_id', 'trips')}
   );`,

  createRecordTable(
    'collections',
    `${TRANSFER_COLUMNS},
     due_date date,
     cheque_status text check (cheque_status in ('held', 'cleared', 'bounced')),
     settled_on date,
     turn_id uuid,
     check ((cheque_status is not null) = (method = 'cheque' and party_type = 'customer'))`,
  ),
  createIndexes('collections', [LIST_ORDER, 'party_id']),
  createPartyKeyIndexes('collections'),

  createRecordTable(
    'payments',
    `${TRANSFER_COLUMNS},
     kind text check (kind in ('advance', 'payout')),
     check ((kind is not null) = (party_type = 'driver'))`,
  ),
  createIndexes('payments', [LIST_ORDER, 'party_id']),
  createPartyKeyIndexes('payments'),

  createRecordTable(
    'debits',
    `customer_id uuid not null,
     date date not null,
     amount positive_amount not null,
     reason text not null check (reason in ('charge', 'correction')),
     note text,
     ${defineForeignKey('customer_id', 'customers')}`,
  ),
  createIndexes('debits', [LIST_ORDER, 'customer_id']),

  createRecordTable(
    'expenses',
    `date date not null,
     amount positive_amount not null,
     category text not null,
     vehicle_id uuid,
     method payment_method,
     party_type party_type,
     party_id uuid check ((party_id is null) = (party_type is null)),
     note text,
     ${defineForeignKey('vehicle_id', 'vehicles')},
     ${PARTY_FOREIGN_KEYS}`,
  ),
  createIndexes('expenses', [LIST_ORDER, 'party_id', 'vehicle_id']),
  createPartyKeyIndexes('expenses'),

  createRecordTable(
    'salaries',
    `driver_id uuid not null,
     date date not null,
     amount positive_amount not null,
     note text,
     ${defineForeignKey('driver_id', 'drivers')}`,
  ),
  createIndexes('salaries', [LIST_ORDER]),
  "create unique index on salaries (business_id, driver_id, date_trunc('month', date::timestamp));",

  createRecordTable(
    'cash_entries',
    `date date not null,
     direction text not null check (direction in ('in', 'out')),
     amount positive_amount not null,
     reason text not null check (reason in ('opening', 'bank', 'owner', 'other')),
     note text`,
  ),
  createIndexes('cash_entries', [LIST_ORDER]),
];

export const up = db => db.raw(STATEMENTS.join('\n'));
