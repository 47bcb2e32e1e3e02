import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    async send(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        // An SMTP reply can quote the recipient, and a failed job stores its error.
        throw new Error(
          `SMTP delivery failed with code ${error.code}, responseCode ${error.responseCode}`,
        );
      }
    },
  };
}
