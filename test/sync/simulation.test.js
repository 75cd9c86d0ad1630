// Three phones do random work on the real server while requests, storage calls and the app itself fail.
import {createRandom} from '../../dev/demo/random.js';
import {evaluateIdentity} from '../support/accountingIdentity.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {TODAY} from '../support/testServer.js';
import {expectPhonesToEqualServer} from './support/bookAssertions.js';
import {createChangeAudit} from './support/changeAudit.js';
import {passThrough, startPhone} from './support/phone.js';
import {setUpFirms} from './support/setUpFirms.js';
import {injectRandomFaults, STEPS} from './support/simulationSteps.js';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 24);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const PHONE_COUNT = 3;
const STEP_COUNT = 100;
const EXPECTED_ERROR_NAMES = ['DomainError', 'ApiError', 'StorageError'];

const {send} = setUpFirms();

async function ensureRunning(phone, audit) {
  while (!phone.isRunning()) {
    // Starting fails too when a storage fault hits it.
    await phone.restart().catch(error => expect(error.name).toBe('Error'));
  }
  // The app may have stored an entry just before it was killed.
  audit.recordAccepted(phone.listEntries());
}

async function runStep(context) {
  const {phone, random, audit} = context;
  await ensureRunning(phone, audit);
  const results = await Promise.allSettled(
    random.pickItem(STEPS).map(async action => action(context)),
  );
  const failure = results.find(
    ({reason}) => reason && !EXPECTED_ERROR_NAMES.includes(reason.name),
  );
  if (failure) {
    throw failure.reason;
  }
  audit.recordAccepted(phone.listEntries());
}

async function synchronizeWithoutFaults(phones, audit) {
  for (const phone of phones) {
    phone.interceptRequest = passThrough;
    phone.interceptStorage = passThrough;
    await ensureRunning(phone, audit);
    await phone.replica.sendOutbox();
  }
  await Promise.all(phones.map(phone => phone.replica.pullChanges()));
}

/** A change that waits behind a rejected one shows on its own phone alone, until that one is resolved. */
async function discardRejectedEntries(phone) {
  while (phone.listRejectedEntries().length > 0) {
    const [entry] = phone.listRejectedEntries();
    await phone.replica.rejections.discardEntry(entry.id);
    await phone.replica.sendOutbox();
  }
}

const seeds = Array.from(
  {length: HISTORY_COUNT},
  (_, index) => FIRST_SEED + index,
);

test.each(seeds)(
  'history %i converges with every change accounted for',
  async seed => {
    const random = createRandom(seed);
    const audit = createChangeAudit(send);
    const owner = await signUpOwner(send);
    await createSampleFirm(owner, TODAY);
    const phones = await Promise.all(
      Array.from({length: PHONE_COUNT}, () =>
        startPhone(owner, {send: audit.send}),
      ),
    );
    phones.forEach(phone => injectRandomFaults(phone, random));

    for (let index = 0; index < STEP_COUNT; index++) {
      await runStep({phone: random.pickItem(phones), random, audit});
    }
    await synchronizeWithoutFaults(phones, audit);

    expect(audit.appliedRequests.length).toBeGreaterThan(5);
    expect(audit.findViolations(phones)).toEqual({
      appliedTwice: [],
      appliedButRejected: [],
      lost: [],
      stillQueued: [],
    });
    await Promise.all(phones.map(discardRejectedEntries));
    await synchronizeWithoutFaults(phones, audit);
    await phones[0].restart();
    await expectPhonesToEqualServer(phones, owner);
    for (const phone of phones) {
      const {netAssets, equity} = evaluateIdentity(phone.getBooks(), TODAY);
      expect(netAssets).toBe(equity);
    }
  },
);
