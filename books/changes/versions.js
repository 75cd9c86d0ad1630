// A version names the change that last wrote a record. A restored database reuses revision numbers,
// so a version also carries part of the random id of that change's log row.
export const VERSION_PATTERN = /^\d{1,15}\.[0-9a-f]{8}$/;

export const MAX_VERSIONS_PER_LOOKUP = 1000;

export const formatVersion = ({revision, id}) =>
  `${revision}.${id.slice(0, 8)}`;

export const parseRevision = version => Number(version.split('.')[0]);
