import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

/** Returns `{ send({ to, subject, text }) }`, or null when SMTP_URL is not set. */
export function createMailSender({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;

  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to, subject, text }),
  };
}
