const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const SQLSTATE_PATTERN = /^(08|53|57)[0-9A-Z]{3}$/;
/** The connection errors that `pg` creates itself have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { code = '', message = '', syscall, cause } = error as Partial<NodeJS.ErrnoException>;
  return (
    // Covers ENOENT: a stopped PostgreSQL server removes its Unix socket.
    syscall === 'connect' ||
    NETWORK_CODE_PATTERN.test(code) ||
    SQLSTATE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(message) ||
    isDatabaseUnavailableError(cause)
  );
}
