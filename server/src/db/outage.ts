// Socket errors, PostgreSQL's classes for connection, resource and shutdown faults, and SQLite's for a locked or full disk.
const OUTAGE_CODE =
  /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$|(08|53|57)\w{3}$|SQLITE_(BUSY|FULL|IOERR|CANTOPEN))/;

// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* is not queryable)/;

/** Whether a query failed because the database cannot be used just now, and not because of what was asked. */
export const isDatabaseOutage = ({ code, message, syscall }: NodeJS.ErrnoException): boolean =>
  syscall === 'connect' || OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message);
