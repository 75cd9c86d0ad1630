// Drafts have one row for each user and business, and survive signing out.

export async function openDraftStorage(storage, {user, businessId}) {
  const key = `drafts:${user.uid}:${businessId}`;
  return {
    storedState: JSON.parse(await storage.getItem(key)) ?? undefined,
    saveState: state => storage.setItem(key, JSON.stringify(state)),
  };
}
