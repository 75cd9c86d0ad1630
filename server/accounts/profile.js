import {toDay} from '@yolkasa/books/days';
import {findBusiness} from '../business/businessRepository.js';
import {toPublicUser} from './users.js';

/** Returns {user, business, role}. The last two are null until the user has a business. */
export const readProfile = async ({db, clock}, session) => ({
  user: toPublicUser({...session, id: session.userId}),
  business:
    session.businessId &&
    (await findBusiness(db, session.businessId, toDay(clock.now()))),
  role: session.role,
});
