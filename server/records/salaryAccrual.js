// Posts the salaries that fell due since the business's last request, before any handler runs.
import {toDay, toMonth} from '@yolkasa/books/days';
import {hasSalariesToAccrue} from '@yolkasa/books/records/salaryAccrual';
import {updateBusiness} from '../business/businessRepository.js';
import {commitChange} from './commitChange.js';
import {queryRecords} from './recordRepository.js';

/** Safe to run concurrently: the rule runs under the business lock and skips closed months. */
async function accrueDueSalaries(services, businessId) {
  const {db, clock} = services;
  const today = toDay(clock.now());
  const drivers = await queryRecords({db, businessId}, 'drivers').orderBy(
    'enteredAt',
  );
  for (const {id} of drivers.filter(driver =>
    hasSalariesToAccrue(driver, today),
  )) {
    await commitChange(
      services,
      {businessId, userId: null},
      {type: 'drivers', id, action: 'accrueSalaries'},
    );
  }
  await updateBusiness(db, businessId, {
    salariesAccruedThrough: toMonth(today),
  });
}

export function addSalaryAccrual(server) {
  const {services} = server;
  server.addHook('preHandler', async ({session}) => {
    if (
      session?.businessId &&
      session.salariesAccruedThrough < toMonth(toDay(services.clock.now()))
    ) {
      await accrueDueSalaries(services, session.businessId);
    }
  });
}
