import { startSmtpSink } from '../harness/smtpSink';
import { ports } from './urls';

await startSmtpSink(({ to, subject, text }) => {
  const recipients = [to ?? []].flat().map(address => address.text);
  console.log(`To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${text}`);
}, ports.smtp);
