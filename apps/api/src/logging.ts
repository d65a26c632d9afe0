import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export type LogOptions = {
  level: 'silent' | 'error' | 'warn' | 'info';
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
};

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: LoggedError;
};

/** Omits the message and other properties: Drizzle, pg and nodemailer put user data in them. */
function serializeError(thrown: unknown): LoggedError {
  const error: Partial<NodeJS.ErrnoException> = Object(thrown);
  const { message = '', stack = '', code, cause } = error;
  const messageIndex = stack.indexOf(message);
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: messageIndex === -1 ? '' : stack.slice(messageIndex + message.length),
    code,
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Logs the route pattern, because a URL can contain an authorization code or a feed token. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { err: serializeError, req: serializeRequest } };
}
