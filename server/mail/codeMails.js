// The two mails that carry a code, as nodemailer messages with a text and an HTML part.
import {
  INVITE_LIFETIME_DAYS,
  RESET_CODE_LIFETIME_MINUTES,
} from '@yolkasa/books/accounts';
import escapeHtml from 'escape-html';

const RESET_TEXTS = {
  en: {
    subject: 'Your Yolkasa password reset code',
    introduction: 'Enter this code in the Yolkasa app to set a new password:',
    footnote: `The code works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. Don't share it. If you didn't ask for it, ignore this e-mail: your password stays the same.`,
  },
  tr: {
    subject: 'Yolkasa şifre sıfırlama kodunuz',
    introduction:
      'Yeni şifrenizi belirlemek için bu kodu Yolkasa uygulamasına girin:',
    footnote: `Kod ${RESET_CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın; şifreniz değişmez.`,
  },
};

const INVITE_TEMPLATES = {
  en: ({email, businessName, inviterEmail}) => ({
    subject: `Yolkasa invite: ${businessName}`,
    introduction: `${inviterEmail} has invited you to join "${businessName}" on Yolkasa. In the app, sign up or sign in as ${email}, choose "Join with a code" and enter:`,
    footnote: `The code works for ${INVITE_LIFETIME_DAYS} days, and only with this e-mail address. If you weren't expecting it, ignore this e-mail.`,
  }),
  tr: ({email, businessName, inviterEmail}) => ({
    subject: `Yolkasa daveti: ${businessName}`,
    introduction: `${inviterEmail}, sizi Yolkasa'da "${businessName}" işletmesine davet etti. Uygulamada ${email} adresiyle kaydolun ya da giriş yapın, "Kodla katıl"a dokunup bu kodu girin:`,
    footnote: `Kod ${INVITE_LIFETIME_DAYS} gün boyunca, yalnızca bu e-posta adresi için geçerlidir. Böyle bir davet beklemiyorsanız bu e-postayı dikkate almayın.`,
  }),
};

// Line breaks, control characters and bidirectional overrides would let a name pose as the mail's own text.
const toSingleLine = text => text.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ');

const renderMail = (
  {email, code, language},
  {subject, introduction, footnote},
) => ({
  to: email,
  subject,
  text: [introduction, code, footnote, 'Yolkasa'].join('\n\n'),
  html: `<div lang="${language}" style="max-width:480px;font:15px/1.5 Arial,sans-serif;color:#10375C;background:#FFFFFF">
<p style="margin:0;padding:16px 20px;font-size:22px;font-weight:bold;color:#FFFFFF;background:#10375C;border-bottom:4px solid #F2A154">Yolkasa</p>
<p style="margin:20px">${escapeHtml(introduction)}</p>
<p style="margin:20px;padding:12px;font-size:30px;font-weight:bold;letter-spacing:6px;text-align:center;background:#EEF2F7;border-radius:10px">${code}</p>
<p style="margin:20px;font-size:13px;color:#5B6B82">${escapeHtml(footnote)}</p>
</div>`,
});

/** `values` is {email, code, language}. */
export const createResetMail = values =>
  renderMail(values, RESET_TEXTS[values.language]);

/** `values` is {email, code, language, businessName, inviterEmail}. */
export const createInviteMail = values =>
  renderMail(
    values,
    INVITE_TEMPLATES[values.language]({
      ...values,
      businessName: toSingleLine(values.businessName),
    }),
  );
