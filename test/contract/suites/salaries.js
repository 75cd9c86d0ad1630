import {getSalaryId} from '@yolkasa/books/records/salaryAccrual';
import {expectRefusal, setUpFirm, ZERO_TOTALS} from '../firm.js';

export function defineSalaryTests(backend) {
  const firm = setUpFirm(backend);

  test('a salary is an expense that is owed to the driver', async () => {
    await firm.createRecord('salaries', {amount: 100});
    expect(await firm.readTotals()).toEqual({
      ...ZERO_TOTALS,
      expense: 100,
      driver: 100,
    });
  });

  test('a second salary in one month gets 409', async () => {
    await firm.createRecord('salaries');
    expectRefusal(
      await firm.postRecord('salaries', {date: '2027-05-01'}),
      409,
      'salaryExists',
    );
  });

  test('salaryFrom defaults to next month', async () => {
    expect(
      (await firm.createRecord('drivers', {monthlySalary: 100})).salaryFrom,
    ).toBe('2027-06');
  });

  test('the salaries that fell due are posted before a read', async () => {
    await firm.patch(`/drivers/${firm.driver.id}`, {monthlySalary: 100});
    backend.setTime('2027-07-02T09:00:00Z');
    expect((await firm.readStatement('driver')).items).toMatchObject([
      {date: '2027-07-01', kind: 'salary', amount: 100},
      {date: '2027-06-01', kind: 'salary', amount: 100},
    ]);
  });

  test('a salary is posted even when another record has its name-based id', async () => {
    await firm.patch(`/drivers/${firm.driver.id}`, {monthlySalary: 100});
    await firm.createRecord('salaries', {
      id: getSalaryId(firm.driver.id, '2027-06'),
      date: '2027-05-01',
      amount: 7,
    });
    backend.setTime('2027-06-02T09:00:00Z');
    expect((await firm.readStatement('driver')).items).toMatchObject([
      {date: '2027-06-01', amount: 100},
      {date: '2027-05-01', amount: 7},
    ]);
  });
}
