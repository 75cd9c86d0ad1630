import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {createStateError, DomainError} from '@yolkasa/books/errors';

export const toPublicUser = ({id, email, language}) => ({
  uid: id,
  email,
  language,
});

export async function createUser(
  {db, clock},
  {email, password, language = 'tr'},
) {
  // The library's default algorithm is argon2id.
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hash(password),
    language,
    createdAt: new Date(clock.now()),
  };
  const inserted = await db('users')
    .insert(user, 'id')
    .onConflict('email')
    .ignore();
  if (inserted.length === 0) {
    throw createStateError('email', 'emailInUse');
  }
  return user;
}

export async function verifyCredentials(db, {email, password}) {
  const user = await db('users').where({email}).first();
  if (!user) {
    // Hashing takes as long as verifying, so the response time does not reveal whether the account exists.
    await hash(password);
  }
  if (!user || !(await verify(user.passwordHash, password))) {
    throw new DomainError('invalidCredentials');
  }
  return user;
}
