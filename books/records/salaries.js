import {findRecords} from '../changes/queries.js';
import {toMonth} from '../days.js';
import {createStateError} from '../errors.js';
import {amountField, dayField, idField, noteField} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';

export const salaries = defineRecordType({
  type: 'salaries',
  fields: {
    driverId: idField.required(),
    date: dayField.required(),
    amount: amountField.required(),
    note: noteField,
  },
  references: [{field: 'driverId', type: 'drivers'}],

  *prepareSave(salary) {
    const month = toMonth(salary.date);
    const driverSalaries = yield findRecords(
      'salaries',
      'driverId',
      salary.driverId,
    );
    if (
      driverSalaries.some(
        other => other.id !== salary.id && toMonth(other.date) === month,
      )
    ) {
      throw createStateError('date', 'salaryExists', {month});
    }
    return {record: salary};
  },

  listPostings({driverId, amount}) {
    const posting = {
      amount,
      partyType: 'driver',
      partyId: driverId,
      category: 'salary',
    };
    return [
      {...posting, kind: 'salary', effect: amount},
      {...posting, kind: 'expense'},
    ];
  },
});
