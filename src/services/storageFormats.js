// The versions of the stored rows. A row is the JSON {version, data}.
// To change a format, append a function that converts `data` from the previous version.
export const CACHE_CURSOR_FORMAT = {migrations: []};
export const CACHE_BUCKET_FORMAT = {migrations: []};
export const HOME_TOTALS_FORMAT = {migrations: []};
export const OUTBOX_FORMAT = {migrations: []};
export const DRAFT_FORMAT = {migrations: []};

const getCurrentVersion = format => format.migrations.length + 1;

export const encodeRow = (format, data) =>
  JSON.stringify({version: getCurrentVersion(format), data});

/** Returns the row's data in the current version, or undefined when `text` is corrupt or from a newer app. */
export function decodeRow(format, text) {
  try {
    const {version, data} = JSON.parse(text);
    const isSupported = version >= 1 && version <= getCurrentVersion(format);
    return isSupported
      ? format.migrations
          .slice(version - 1)
          .reduce((previousData, migrate) => migrate(previousData), data)
      : undefined;
  } catch {
    return undefined;
  }
}
