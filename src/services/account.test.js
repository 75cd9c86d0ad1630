import {createAppStore} from '~redux/appStore';
import {sessionChanged} from '~redux/sessionSlice';
import {deleteAccount, deleteBusiness} from './account';

const session = {
  token: 'token',
  user: {uid: 'user-a', email: 'a@test.example'},
  businessId: 'business-a',
};
const STORED_KEYS = [
  'outbox:user-a:business-a:1',
  'drafts:user-a:business-b:trips',
  'outbox:user-b:business-a:1',
];

async function listKeysAfter(thunk, request = async () => ({})) {
  const keys = new Set(STORED_KEYS);
  const storage = {
    getItem: async () => null,
    setItem: async () => {},
    getAllKeys: async () => [...keys],
    removeMany: async names => names.forEach(name => keys.delete(name)),
  };
  const {store} = createAppStore({
    device: {storage, keychain: {deleteSecret: async () => {}}},
    api: {request},
  });
  store.dispatch(sessionChanged(session));
  await Promise.allSettled([store.dispatch(thunk)]);
  return [...keys];
}

// redux-persist leaves a timer running.
beforeAll(() => jest.useFakeTimers());

test("deleting the account removes only that user's rows from the phone", async () => {
  expect(await listKeysAfter(deleteAccount(session, 'password'))).toEqual([
    'outbox:user-b:business-a:1',
  ]);
});

test("deleting the business removes every user's rows of it", async () => {
  expect(await listKeysAfter(deleteBusiness(session, 'password'))).toEqual([
    'drafts:user-a:business-b:trips',
  ]);
});

test('a rejected deletion removes nothing', async () => {
  const rejectRequest = () => Promise.reject({status: 422});

  expect(
    await listKeysAfter(deleteAccount(session, 'wrong'), rejectRequest),
  ).toEqual(STORED_KEYS);
});
