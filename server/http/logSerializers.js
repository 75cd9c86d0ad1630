// The log gets only the properties listed here: no header, query string or body, and no PostgreSQL `detail`,
// which quotes the failing row.
export const LOG_SERIALIZERS = {
  req: ({method, url, ip}) => ({
    method,
    path: url.split('?')[0],
    remoteAddress: ip,
  }),
  err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
};
