import {expectRefusal, setUpFirm} from '../firm.js';

export function defineHistoryTests(backend) {
  const firm = setUpFirm(backend);

  test("a deleted record's history lists who changed what, newest first", async () => {
    const path = `/customers/${firm.customer.id}`;
    const user = {uid: firm.user.uid, email: firm.user.email};
    await firm.patch(path, {termDays: 60});
    await firm.delete(path);
    expect((await firm.read(`${path}/history`)).items).toMatchObject([
      {action: 'delete', user, before: {termDays: 60}, after: null},
      {action: 'update', user, before: {termDays: 30}, after: {termDays: 60}},
      {action: 'create', user, before: null, after: firm.customer},
    ]);
  });

  test('the history of an unknown record gets 404', async () => {
    expectRefusal(
      await firm.get(`/trips/${firm.customer.id}/history`),
      404,
      'notFound',
    );
  });

  test("the business's history is paged", async () => {
    const {next} = await firm.read('/history?limit=3');
    expect(await firm.read(`/history?after=${next}`)).toMatchObject({
      items: [{type: 'vehicles'}, {type: 'business'}],
      next: null,
    });
  });
}
