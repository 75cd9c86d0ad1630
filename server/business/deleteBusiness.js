import {toDay} from '@yolkasa/books/days';
import {revokeSessions} from '../accounts/sessions.js';
import {lockBusiness} from './businessRepository.js';

/** Signs every member out. Foreign keys cascade to all of the business's rows; the members' accounts stay. */
export const deleteBusiness = ({db, clock}, businessId) =>
  db.transaction(async transaction => {
    await lockBusiness(transaction, businessId, toDay(clock.now()));
    for (const {userId} of await transaction('members').where({businessId})) {
      await revokeSessions(transaction, userId);
    }
    await transaction('businesses').where({id: businessId}).delete();
  });
