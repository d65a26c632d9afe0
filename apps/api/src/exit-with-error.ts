/** Reports a start-up failure on standard error and ends the process. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  if (error.cause) console.error(String(error.cause));
  process.exit(1);
}
