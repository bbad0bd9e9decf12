import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMailSender } from '../../src/adapters/mailSender.js';

const MAIL = { to: 'marisol@example.com', subject: 'Reset code', text: 'Your code is 12345678.' };

/** Starts an SMTP listener on loopback and returns a sender for it with the received messages. */
async function startSmtpListener(options) {
  const messages = [];
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await readText(stream) });
      callback();
    },
    ...options,
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => listener.close(resolve)));

  const mailSender = createMailSender({
    smtpUrl: `smtp://127.0.0.1:${listener.server.address().port}`,
    mailFrom: 'Handline <dispatch@example.com>',
  });
  return { mailSender, messages };
}

describe('createMailSender', () => {
  it('delivers the mail from MAIL_FROM', async () => {
    const { mailSender, messages } = await startSmtpListener();

    await mailSender.send(MAIL);

    expect(messages[0].recipients).toEqual([MAIL.to]);
    expect(messages[0].source.split('\r\n')).toEqual(
      expect.arrayContaining([
        'From: Handline <dispatch@example.com>',
        `Subject: ${MAIL.subject}`,
        MAIL.text,
      ]),
    );
  });

  it('does not start a header at a line break in the subject', async () => {
    const { mailSender, messages } = await startSmtpListener();

    await mailSender.send({ ...MAIL, subject: 'Juniper Ridge\r\nReply-To: other@example.com' });

    expect(messages[0].source).not.toMatch(/^Reply-To:/m);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { mailSender } = await startSmtpListener({
      onRcptTo: (address, session, callback) => callback(new Error('mailbox unavailable')),
    });

    await expect(mailSender.send(MAIL)).rejects.toThrow('mailbox unavailable');
  });

  it('returns null without SMTP_URL', () => {
    expect(createMailSender({})).toBeNull();
  });
});
