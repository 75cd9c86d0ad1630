import {business} from '@yolkasa/books/records/business';
import {parseFields} from '@yolkasa/books/validation';
import {BUSINESS} from '../demo/demoFirm.js';
import {generateFirm} from '../demo/generateFirm.js';
import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../preview/public/demoAccounts.js';
import {createEmptyState} from './state.js';
import {commitChange, createTenant} from './tenants.js';
import {createUser, joinBusiness} from './users.js';

/** Returns a state for createFakeApi with the demo logins and the demo firm's history up to `today`. */
export function createDemoState(today) {
  const {steps} = generateFirm({today});
  const state = createEmptyState();
  const [owner, staff] = [DEMO_ACCOUNTS.owner, DEMO_ACCOUNTS.staff].map(email =>
    createUser(state, {email, password: DEMO_PASSWORD}),
  );
  const foundedAt = steps[0].now;
  const tenant = createTenant(state, {
    owner,
    fields: parseFields(business.schema, BUSINESS),
    timestamp: Date.parse(foundedAt),
  });
  joinBusiness(staff, {
    businessId: tenant.id,
    role: 'staff',
    joinedAt: foundedAt,
  });
  for (const {change, now} of steps) {
    commitChange({tenant, user: owner, timestamp: Date.parse(now)}, change);
  }
  return state;
}
