import {toDay} from '@yolkasa/books/days';
import {revokeSessions} from '../accounts/sessions.js';
import {queryMembers} from '../members/members.js';
import {lockBusiness} from './businessRepository.js';

/** Signs every member out. Foreign keys cascade to all of the business's rows; the members' accounts stay. */
export const deleteBusiness = ({db, clock}, businessId) =>
  db.transaction(async transaction => {
    await lockBusiness(transaction, businessId, toDay(clock.now()));
    // Locking the users' rows holds back a concurrent sign-in until the business is gone.
    const members = await queryMembers(transaction, businessId)
      .forNoKeyUpdate('users')
      .select('userId');
    for (const {userId} of members) {
      await revokeSessions(transaction, userId);
    }
    await transaction('businesses').where({id: businessId}).delete();
  });
