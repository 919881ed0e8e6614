import { test as base } from '.';
import { startSmtpSink } from '../../dev/harness';

interface Mailbox {
  url: string;
  findResetLink(): string | undefined;
}

/** Delivers the server's mail to the `mailbox` fixture. */
export const testWithMail = base.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, use) => {
    const texts: string[] = [];
    const sink = await startSmtpSink(mail => texts.push(mail.text ?? ''));
    await use({
      url: sink.url,
      findResetLink: () => texts.join(' ').match(/http\S+reset-password#\S+/)?.[0],
    });
    await sink.close();
  },
  serverEnvironment: ({ mailbox }, use) =>
    use({ SMTP_URL: mailbox.url, MAIL_FROM: 'versicle@example.com' }),
});
