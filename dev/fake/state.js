/** Everything that the fake stores. It holds no functions, so IndexedDB can keep it across page loads. */
export const createEmptyState = () => ({
  // id → {id, email, passwordHash, language, businessId, role, joinedAt, resetCode}
  users: new Map(),
  // token → user id
  sessions: new Map(),
  // id → {id, businessId, email, sentAt, code, attemptCount, expiresAt}
  invites: new Map(),
  // business id → tenant; see tenants.js
  tenants: new Map(),
});

export const filterValues = (map, isMatch) => [...map.values()].filter(isMatch);

/** Deletes the entries of `map` for which `isMatch(value, key)` is true. */
export function deleteEntries(map, isMatch) {
  map.forEach((value, key) => {
    if (isMatch(value, key)) {
      map.delete(key);
    }
  });
}
