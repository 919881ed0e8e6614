import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface SmtpSink {
  /** The value for the server's SMTP_URL. */
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a loopback port that passes each mail to `onMail` and relays none. */
export async function startSmtpSink(
  onMail: (mail: ParsedMail) => void,
  port = 0,
): Promise<SmtpSink> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  const listener = sink.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => sink.close(resolve)),
  };
}
