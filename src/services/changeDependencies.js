// Which queued changes cannot succeed before an earlier one has.
import {getDefinition} from '@yolkasa/books/records/index';

export const getRecordKey = ({type, id}) => `${type}/${id}`;

const isReferenceField = name => name.endsWith('Id');

/** Returns the ids that the fields of `change` refer to, those of its lines included. */
function listReferencedIds({type, fields = {}}) {
  const lines = fields[getDefinition(type).lineField] ?? [];
  return [fields, ...lines].flatMap(values =>
    Object.keys(values)
      .filter(isReferenceField)
      .map(name => values[name]),
  );
}

/** Returns `values`, the fields of a change or of a line, with references to `oldId` pointing at `newId`. */
export function replaceReferences(values, oldId, newId) {
  function replaceValue(name, value) {
    if (Array.isArray(value)) {
      return value.map(line => replaceReferences(line, oldId, newId));
    }
    return isReferenceField(name) && value === oldId ? newId : value;
  }
  return typeof values === 'object' && values !== null
    ? Object.fromEntries(
        Object.entries(values).map(([name, value]) => [
          name,
          replaceValue(name, value),
        ]),
      )
    : values;
}

/** A set of changes that can tell whether a later change depends on any of them. */
function createChangeSet() {
  const changedIds = new Set();
  const createdIds = new Set();
  return {
    add({id, action}) {
      changedIds.add(id);
      if (action === 'create') {
        createdIds.add(id);
      }
    },
    isRequiredBy(change) {
      // An invoice depends on its trips' status and price, and not only on their existence.
      const requiredIds = change.type === 'invoices' ? changedIds : createdIds;
      return (
        changedIds.has(change.id) ||
        (requiredIds.size > 0 &&
          listReferencedIds(change).some(id => requiredIds.has(id)))
      );
    },
  };
}

/** Returns the unsent entries that depend, directly or not, on an earlier entry for which `isRoot` is true. */
export function listDependentEntries(entries, isRoot) {
  const changes = createChangeSet();
  return entries.filter(entry => {
    const isDependent =
      entry.status !== 'sent' && changes.isRequiredBy(entry.change);
    if (isDependent || isRoot(entry)) {
      changes.add(entry.change);
    }
    return isDependent;
  });
}

/** Returns the earlier entries on which `entry` depends, directly or not. */
export function listRequiredEntries(entries, entry) {
  const dependents = [entry];
  for (const earlier of entries.slice(0, entries.indexOf(entry)).reverse()) {
    const changes = createChangeSet();
    changes.add(earlier.change);
    if (dependents.some(({change}) => changes.isRequiredBy(change))) {
      dependents.push(earlier);
    }
  }
  return dependents.slice(1);
}

/** Returns the entries that wait for the user to resolve a rejected one. */
export const listBlockedEntries = entries =>
  listDependentEntries(entries, entry => entry.status === 'rejected');

export function findNextEntry(entries) {
  const blockedEntries = new Set(listBlockedEntries(entries));
  return entries.find(
    entry => entry.status === 'pending' && !blockedEntries.has(entry),
  );
}
