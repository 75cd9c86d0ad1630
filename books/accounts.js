// The request schemas and limits of accounts, members and invites.
import Joi from 'joi';
import {LANGUAGES} from './format.js';
import {
  createChoiceField,
  emailField,
  passwordField,
  rejectWithCode,
} from './validation.js';

export const CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_INVITES_PER_DAY = 50;
export const MAX_CODES_PER_DAY = 5;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const INVITE_LIFETIME_DAYS = 7;
export const MAX_WRONG_PASSWORDS = 10;
export const WRONG_PASSWORD_WINDOW_MINUTES = 15;
export const MAX_AUTH_REQUESTS_PER_MINUTE = 60;

/** A pasted code may carry spaces or punctuation: "123 456." is "123456". */
export const normalizeCode = text => text.replace(/\D/g, '');

const codeField = Joi.string()
  .custom((text, helpers) => {
    const code = normalizeCode(text);
    return code.length === CODE_LENGTH
      ? code
      : rejectWithCode(helpers, 'wrongCodeLength', {limit: CODE_LENGTH});
  })
  .description(`string of ${CODE_LENGTH} digits`);

const languageField = createChoiceField(LANGUAGES);

// No minimum length: a short current password is a wrong password, not an invalid field.
const currentPasswordField = passwordField.min(1).required();

/** Asks for a mailed code: a password reset or an invite. */
export const codeRequestSchema = Joi.object({
  email: emailField.required(),
  language: languageField,
});

export const signUpSchema = codeRequestSchema.keys({
  password: passwordField.required(),
});

export const signInSchema = signUpSchema.keys({password: currentPasswordField});

export const resetPasswordSchema = signUpSchema.keys({
  code: codeField.required(),
});

export const updateUserSchema = Joi.object({
  language: languageField.required(),
});

/** Confirms the deletion of the account or the business. */
export const confirmPasswordSchema = Joi.object({
  password: currentPasswordField,
});

export const changePasswordSchema = confirmPasswordSchema.keys({
  newPassword: passwordField.required(),
});

export const acceptInviteSchema = Joi.object({code: codeField.required()});
