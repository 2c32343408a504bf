import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port, which delivers nothing further.
 *
 * @param {(message: {to: string, subject: string, text: string}) => void} onMessage
 * @returns {Promise<Record<string, string>>} The environment that makes the Go server send to it.
 */
export async function startMailListener(onMessage) {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      const {to, subject, text} = await PostalMime.parse(await buffer(stream));
      onMessage({to: to[0].address, subject, text});
      acceptMessage();
    },
  });
  const socket = listener.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  // It must not keep the process alive once the servers that it serves have stopped.
  socket.unref();
  return {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(socket.address().port),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SMTP_FROM: 'Feltvern <post@feltvern.example>',
  };
}
