// Schemas of the account forms.
import Joi from 'joi';
import {LANGUAGES} from './format.js';
import {createChoiceField, emailField, passwordField} from './validation.js';

const languageField = createChoiceField(LANGUAGES);

export const signUpSchema = Joi.object({
  email: emailField.required(),
  password: passwordField.required(),
  language: languageField,
});

// No minimum length here: a short password at sign-in is a wrong password, not an invalid field.
export const signInSchema = signUpSchema.keys({
  password: passwordField.min(1).required(),
});
