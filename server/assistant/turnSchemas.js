import {LANGUAGES} from '@yolkasa/books/format';
import {
  createChoiceField,
  dayField,
  longTextField,
  makeOptional,
} from '@yolkasa/books/validation';
import Joi from 'joi';

export const spokenTurnSchema = Joi.object({
  language: createChoiceField(LANGUAGES).required(),
  today: makeOptional(dayField),
});

export const typedTurnSchema = spokenTurnSchema.keys({
  text: longTextField.required(),
});
