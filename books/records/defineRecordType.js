import Joi from 'joi';

/** Adds the joi `schema` of the definition's editable `fields`. */
export const defineRecordType = definition => ({
  ...definition,
  schema: Joi.object(definition.fields),
});
