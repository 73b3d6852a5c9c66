import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE } from '../src/domain/accountSchemas.js';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendSignInCode({ email, code }) {
    await transport.sendMail({
      from: MAIL_FROM,
      to: { address: email },
      subject: `${code} is your Fennlet sign-in code`,
      text: [
        `Your Fennlet sign-in code is ${code}.`,
        `It works once and expires in ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  }

  return { sendSignInCode };
}
