import {getBooks} from './tenants.js';
import {toPublicUser} from './users.js';

/** Returns {user, business, role}. The last two are null until the user has a business. */
export const getProfile = ({state, user, today}) => ({
  user: toPublicUser(user),
  business:
    user.businessId &&
    getBooks(state.tenants.get(user.businessId), today).get('business'),
  role: user.role,
});
