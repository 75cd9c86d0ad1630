import nodemailer from 'nodemailer';

// The owner waits while an invite is sent, so these are far below nodemailer's defaults of up to ten minutes.
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 10_000,
};

export const createMailer = ({SMTP_URL, MAIL_FROM}) =>
  nodemailer.createTransport(
    {url: SMTP_URL, ...TIMEOUTS_MS},
    {from: MAIL_FROM},
  );
