// Each draft has its own row, named by its index. Drafts belong to a user and a business, and survive signing out.
import {decodeRow, DRAFT_FORMAT, encodeRow} from './storageFormats';
import {readRows, writeRows} from './storageRows';

// Under Android's 2 MB row limit at 3 bytes a character, and above the longest valid form.
const MAX_DRAFT_LENGTH = 690_000;

/** An oversized draft, which only pasted text can cause, is kept in memory alone. */
function encodeDraft(draft = null) {
  const text = encodeRow(DRAFT_FORMAT, draft);
  return text.length <= MAX_DRAFT_LENGTH ? text : encodeDraft(null);
}

export async function openDraftStorage(storage, {user, businessId}) {
  const prefix = `drafts:${user.uid}:${businessId}:`;
  let savedDrafts = [];
  for (const {name, text} of await readRows(storage, prefix)) {
    savedDrafts[Number(name)] = decodeRow(DRAFT_FORMAT, text) ?? undefined;
  }

  async function saveState({items}) {
    const rowCount = Math.max(items.length, savedDrafts.length);
    const rows = [...Array(rowCount).keys()]
      .filter(index => items[index] !== savedDrafts[index])
      .map(index => ({name: index, text: encodeDraft(items[index])}));
    await writeRows(storage, prefix, rows);
    savedDrafts = items;
  }

  return {storedState: {items: savedDrafts.filter(Boolean)}, saveState};
}
