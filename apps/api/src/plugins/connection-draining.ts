import fastifyPlugin from 'fastify-plugin';

/** Closes each connection after its last reply, since keep-alive would otherwise delay shutdown. */
export const connectionDrainingPlugin = fastifyPlugin(async (app) => {
  let isClosing = false;

  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
});
