import {toDay} from '@yolkasa/books/days';
import {business} from '@yolkasa/books/records/business';
import {parseFields} from '@yolkasa/books/validation';
import {createUser} from '../../server/accounts/users.js';
import {createBusiness} from '../../server/business/createBusiness.js';
import {commitChange} from '../../server/records/commitChange.js';
import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../preview/public/demoAccounts.js';
import {BUSINESS} from './demoFirm.js';
import {generateFirm} from './generateFirm.js';

const STAFF_RECORD_TYPES = ['invoices', 'fuel', 'collections'];

const isStaffChange = ({type, action}) =>
  STAFF_RECORD_TYPES.includes(type) && action !== 'void';

const MS_BETWEEN_CHANGES = 23 * 60_000;

/** The recorder stamps a day's changes one millisecond apart from midnight. History reads better spread over the day. */
function toWorkingHours(timestamp) {
  const day = toDay(timestamp);
  const changeIndex =
    Date.parse(timestamp) - Date.parse(`${day}T00:00:00+03:00`);
  return Math.min(
    Date.parse(`${day}T07:30:00+03:00`) + changeIndex * MS_BETWEEN_CHANGES,
    Date.parse(`${day}T23:00:00+03:00`),
    Date.now(),
  );
}

async function insertDemoFirm(db) {
  const {steps} = generateFirm({today: toDay(Date.now())});
  const createServicesAt = ({now}) => ({
    db,
    clock: {now: () => toWorkingHours(now)},
  });
  const services = createServicesAt(steps[0]);
  const owner = await createUser(services, {
    email: DEMO_ACCOUNTS.owner,
    password: DEMO_PASSWORD,
  });
  const staff = await createUser(services, {
    email: DEMO_ACCOUNTS.staff,
    password: DEMO_PASSWORD,
  });
  const {id: businessId} = await createBusiness(
    services,
    owner.id,
    parseFields(business.schema, BUSINESS),
  );
  await db('members').insert({
    businessId,
    userId: staff.id,
    role: 'staff',
    joinedAt: steps[0].now,
  });

  for (const step of steps) {
    const member = isStaffChange(step.change)
      ? {userId: staff.id, role: 'staff'}
      : {userId: owner.id, role: 'owner'};
    await commitChange(
      createServicesAt(step),
      {businessId, ...member},
      step.change,
    );
  }
}

/** Loads the demo firm through the server's own write path, once. */
export async function loadDemoFirm(db) {
  const existingUser = await db('users')
    .whereIn('email', Object.values(DEMO_ACCOUNTS))
    .first('id');
  if (!existingUser) {
    await db.transaction(insertDemoFirm);
  }
}
