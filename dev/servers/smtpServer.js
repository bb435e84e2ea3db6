import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './listen.js';

/** Passes each raw message to `onMessage`, whose rejection refuses it. Returns `{port, close}`. */
export async function startSmtpServer(onMessage, options = {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: callbackify(async (stream, _session) => {
      await onMessage(await buffer(stream));
    }),
    ...options,
  });
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  // A client that disconnects abruptly raises this event, which would otherwise end the process.
  smtpServer.on('error', () => {});
  return {
    port: server.address().port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
