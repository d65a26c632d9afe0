const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** The codes of Expo modules and SQLite. */
const ERROR_CODE_PATTERN = /^(ERR|SQLITE)_[A-Z_]+$/;
/** `at name (path/file.bundle:1:2345)`, with Hermes's optional `address at`. */
const STACK_FRAME_PATTERN =
  /^\s+at [\w$.<>?]+ \((address at )?\S+\.(bundle|jsbundle|[jt]sx?):\d+:\d+\)$/;

function getStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, and a line of the message can look like a frame.
  return stack
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !message.includes(line));
}

/** Returns the name and code of `error`, as far as they are identifiers. */
function describeErrorType(error: Error): string {
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  const code = 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name;
}

/**
 * Returns a new error with only the type and stack frames of `value`. Any message can contain task
 * text (a failed query lists its parameters), so no part of one is kept.
 */
export function scrubError(value: unknown): Error {
  if (!(value instanceof Error)) return new Error(`Thrown value of type ${typeof value}`);

  const errors = value.cause instanceof Error ? [value, value.cause] : [value];
  const scrubbed = new Error(errors.map(describeErrorType).join(', caused by '));
  scrubbed.stack = [String(scrubbed), ...getStackFrames(value)].join('\n');
  return scrubbed;
}
