import {addDays} from '@yolkasa/books/days';
import {expect, getToday, test} from './support/fixtures.js';

async function openStatement(app, owner) {
  await app.openAs(owner);
  await app.tapTab('Customers');
  await app.tap(/Akın Lojistik/);
}

test('a repeated collection is questioned, and saves as a named overpayment', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 800_000});
  await firm.createCollection({amount: 500_000, method: 'bank'});
  await openStatement(app, owner);
  await app.tap('Collect');
  await app.fillFields({Amount: '5000'});
  await expect(app.getControl('Bank', 'radio')).toBeChecked();
  await expect(app.getText(/^Overpayment/)).toBeVisible();
  await app.tap('Save collection');
  await app.tap('Save it as well');

  await expect(app.getTestId('statement-balance')).toHaveText('₺2,000.00');
  await expect(app.getText('You owe')).toBeVisible();
});

test('a bounced cheque puts its amount back on the statement', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 800_000});
  await firm.createCollection({
    amount: 800_000,
    method: 'cheque',
    dueDate: addDays(getToday(), 5),
  });
  await openStatement(app, owner);
  await app.tap(/1 cheque held/);
  await app.tap('Bounced');
  await app.tap('Mark as bounced');
  await app.tap('Back');

  await expect(app.getTestId('statement-balance')).toHaveText('₺8,000.00');
  await expect(app.getControl(/Bounced cheque/)).toBeVisible();
});

test('a long statement is shared as one image for each page', async ({
  app,
  owner,
  firm,
}) => {
  await Promise.all(Array.from({length: 30}, () => firm.createDebit()));
  const fileNames = [];
  app.page.on('download', download =>
    fileNames.push(download.suggestedFilename()),
  );
  await openStatement(app, owner);
  await app.tap('Share');
  await app.tap('Share 2 images');

  await expect
    .poll(() => fileNames)
    .toEqual([
      expect.stringMatching(/^akin-lojistik.*-1\.png$/),
      expect.stringMatching(/-2\.png$/),
    ]);
});

test.describe('on a phone far west of Istanbul', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('an entry dated 1 January shows on 1 January', async ({
    app,
    owner,
    firm,
  }) => {
    await firm.createDebit({date: '2021-01-01'});
    await openStatement(app, owner);
    await app.tapOption('All');

    await expect(app.getTestId('statement-row')).toContainText('1 Jan 2021');
  });
});
