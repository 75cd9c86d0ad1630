/** Returns whether the SMTP server accepted `mail`. */
export async function deliverMail(mailer, mail, logger) {
  try {
    await mailer.sendMail(mail);
    return true;
  } catch ({code, command, responseCode}) {
    // The SMTP server's own message is left out, because it may quote the mail.
    logger.warn({code, command, responseCode}, 'A mail could not be sent.');
    return false;
  }
}
