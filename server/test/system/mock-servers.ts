import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Listens until the test ends, and returns `host:port`. */
async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** An SMTP server that requires a password, and records the mail that it accepts. */
export async function startMailServer() {
  const mails: { to: string; text: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      done(password === 'p@ss' ? null : new Error('Wrong password.'), { user: username });
    },
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, text: (await simpleParser(stream)).text });
      done();
    },
  });
  return { url: `smtp://eloba:p%40ss@${await listenOnLoopback(smtpServer.server)}`, mails };
}

/** An SMS gateway that records each request and answers with `status`. */
export async function startSmsGateway(status: number) {
  const requests: { authorization?: string; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status).end();
  });
  return { url: `http://${await listenOnLoopback(server)}/messages`, requests };
}
