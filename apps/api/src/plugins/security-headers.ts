import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import { APP_SCHEME } from '@fernday/core';
import fastifyPlugin from 'fastify-plugin';

const PREFLIGHT_MAX_AGE_SEC = 7200;

export const securityHeadersPlugin = fastifyPlugin<{ extraAppOrigins: string[] }>(
  async (app, { extraAppOrigins }) => {
    await app.register(fastifyHelmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // SQLite is WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web inserts style elements at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          mediaSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'blob:', 'data:'],
          // Browsers apply form-action to the redirect that follows the sign-in form.
          formAction: ["'self'", `${APP_SCHEME}:`, ...extraAppOrigins],
          baseUri: ["'none'"],
          objectSrc: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
      // The sign-in popup reports back through `window.opener`, which this policy would clear.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: { includeSubDomains: false },
    });

    await app.register(fastifyCors, {
      origin: extraAppOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: PREFLIGHT_MAX_AGE_SEC,
    });
  },
);
