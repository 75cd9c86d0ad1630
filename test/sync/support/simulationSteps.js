// The steps and faults of a simulated history.
import {isEmptyEdit} from '@yolkasa/books/changes/merge';
import {createRandomChange} from '../../support/randomChanges.js';
import {TODAY} from '../../support/testServer.js';
import {
  failAfterCall,
  failBeforeCall,
  respondWithError,
  respondWithPortalPage,
} from './faults.js';

const NETWORK_FAULT_PROBABILITY = 0.25;
const STORAGE_FAULT_PROBABILITY = 0.06;

export function injectRandomFaults(phone, random) {
  const killWith = fault => (call, run) => fault(call, run).finally(phone.kill);
  const crashes = [killWith(failBeforeCall), killWith(failAfterCall)];
  const storageFaults = [failBeforeCall, failBeforeCall, ...crashes];
  const networkFaults = [
    failBeforeCall,
    failBeforeCall,
    failAfterCall,
    failAfterCall,
    failAfterCall,
    (request, run) => Promise.all([run(), run()]).then(([, second]) => second),
    respondWithError(503, 'serverError'),
    (request, run) => run().then(respondWithError(500, 'serverError')),
    respondWithPortalPage(200),
    ...crashes,
  ];
  const createInterceptor = (faults, probability) => (call, run) =>
    random.nextBoolean(probability)
      ? random.pickItem(faults)(call, run)
      : run();
  phone.interceptStorage = createInterceptor(
    storageFaults,
    STORAGE_FAULT_PROBABILITY,
  );
  phone.interceptRequest = createInterceptor(
    networkFaults,
    NETWORK_FAULT_PROBABILITY,
  );
}

function makeChange({phone, random}) {
  const {submitChange, sendOnlineChange} = phone.replica;
  const change = createRandomChange({
    books: phone.getBooks(),
    random,
    today: TODAY,
  });
  return change.type === 'invoices'
    ? sendOnlineChange(change)
    : submitChange(change);
}

/** Edits of one field of one record, so that the phones often conflict. */
function renameFirstCustomer({phone, random}) {
  const [customer] = phone.getBooks().list('customers');
  const title = `Customer ${random.nextInteger(1, 99)}`;
  return customer && phone.updateRecord('customers', customer.id, {title});
}

const renameBusiness = ({phone, random}) =>
  phone.replica.sendOnlineChange({
    type: 'business',
    action: 'update',
    fields: {name: `Firm ${random.nextInteger(1, 99)}`},
  });

function resolveRejection({phone, random, audit}) {
  const [entry] = phone.listRejectedEntries();
  if (!entry) {
    return undefined;
  }
  const {rejections, findRemedy} = phone.replica;
  const {type, id, action} = entry.change;
  const remedy = findRemedy(entry);
  const recordDiscarded = () =>
    audit.recordDiscarded(
      action === 'create'
        ? phone.listEntries().filter(other => other.change.id === id)
        : [entry],
    );

  if (remedy?.kind === 'chooseVersion') {
    const edit = random.pickItem([remedy.local, remedy.remote]);
    audit.recordDiscarded(isEmptyEdit(edit) ? [entry] : []);
    return rejections.resolveConflict(entry.id, edit);
  }
  if (remedy?.existingVehicle) {
    recordDiscarded();
    return rejections.mergeDuplicate(entry.id, remedy.existingVehicle);
  }
  if (remedy?.kind === 'createCopy') {
    const change = {type, action: 'create', fields: remedy.fields};
    return rejections.replaceChange(entry.id, change);
  }
  if (random.nextBoolean(0.5)) {
    return rejections.retryEntry(entry.id);
  }
  recordDiscarded();
  return rejections.discardEntry(entry.id);
}

const sendOutbox = ({phone}) => phone.replica.sendOutbox();
const pullChanges = ({phone}) => phone.replica.pullChanges();
const killApp = ({phone}) => phone.kill();
const signOut = ({phone}) => phone.signOut().then(phone.kill);

const repeatOldRequest = ({random, audit}) =>
  audit.appliedRequests.length > 0 &&
  audit.send(random.pickItem(audit.appliedRequests));

// [weight, the actions that run concurrently in the step]
const WEIGHTED_STEPS = [
  [26, [makeChange]],
  [3, [renameFirstCustomer]],
  [4, [sendOutbox]],
  [5, [pullChanges]],
  [2, [makeChange, sendOutbox, pullChanges, pullChanges]],
  [6, [resolveRejection]],
  [1, [renameBusiness]],
  [1, [repeatOldRequest]],
  [1, [killApp]],
  [1, [signOut]],
];

export const STEPS = WEIGHTED_STEPS.flatMap(([weight, actions]) =>
  Array(weight).fill(actions),
);
