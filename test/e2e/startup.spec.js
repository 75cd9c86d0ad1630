import {expect, test} from './support/fixtures.js';

/** Runs in the page. Resolves with whether Home's totals are on disk. */
const hasStoredTotals = () =>
  new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = ({target}) => {
      const store = target.result.transaction('keyval').objectStore('keyval');
      store.getAllKeys().onsuccess = event =>
        resolve(event.target.result.some(key => key.startsWith('cache:home')));
    };
  });

/** Runs in the page. Reads of the cache's buckets finish only after `window.releaseReads()`. */
function holdBucketReads() {
  const released = new Promise(resolve => {
    window.releaseReads = resolve;
  });
  const {get} = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    const request = get.call(this, key);
    if (/^cache:.+\.\d+$/.test(key)) {
      request.addEventListener('success', event => {
        event.stopImmediatePropagation();
        released.then(() => request.onsuccess());
      });
    }
    return request;
  };
}

test('Home shows its figures while the books load, and a screen opened meanwhile follows', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 1_160_000});
  await app.openAs(owner);
  await expect.poll(() => app.page.evaluate(hasStoredTotals)).toBe(true);
  await app.page.addInitScript(holdBucketReads);

  await app.open();
  await expect(app.getTestId('home-receivables')).toHaveText('₺11,600.00');
  await app.tap(/^Receivables/);
  await expect(app.getControl(/^Loading/, 'heading')).toBeVisible();

  await app.page.evaluate(() => window.releaseReads());
  await expect(app.getTestId('open-balance-total')).toHaveText('₺11,600.00');
});
