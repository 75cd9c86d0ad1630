const STALE_BOOKS_STATUSES = [409, 422];

/** Resolves once the invoice `id` is in the books. The id is also the idempotency key, so no retry bills twice. */
export async function issueInvoice(replica, id, fields) {
  try {
    await replica.sendOnlineChange(
      {type: 'invoices', id, action: 'create', fields},
      id,
    );
  } catch (error) {
    if (STALE_BOOKS_STATUSES.includes(error.status)) {
      await replica.pullChanges();
    }
    // The invoice exists despite the error when an earlier request succeeded and its reply was lost.
    if (!replica.projection.getSnapshot().get('invoices', id)) {
      throw error;
    }
  }
}

export const voidInvoice = (replica, id) =>
  replica.sendOnlineChange({type: 'invoices', id, action: 'void'});
