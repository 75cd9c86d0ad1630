// Reads and validates the server's environment variables.
import Joi from 'joi';

const proxyAddressesSchema = Joi.array().items(
  Joi.string()
    .trim()
    .ip({version: ['ipv4', 'ipv6']}),
  Joi.string().trim().valid('loopback', 'linklocal', 'uniquelocal'),
);
const proxyListField = Joi.string().custom(text =>
  Joi.attempt(text.split(','), proxyAddressesSchema),
);

const settingsSchema = Joi.object({
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .required()
    .messages({'string.pattern.base': '{#label} must start with postgres://'}),
  SMTP_URL: Joi.string()
    .uri({scheme: ['smtp', 'smtps']})
    .required(),
  MAIL_FROM: Joi.string().pattern(/\S@\S/).required().messages({
    'string.pattern.base': '{#label} must contain an e-mail address',
  }),
  SPEECH_URL: Joi.string()
    .uri({scheme: ['http', 'https']})
    .empty(''),
  SPEECH_MODEL: Joi.string().empty(''),
  SPEECH_KEY: Joi.string().empty(''),
  HOST: Joi.string().hostname().empty('').default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(3000),
  TRUST_PROXY: Joi.alternatives(Joi.boolean(), proxyListField)
    .empty('')
    .default(false)
    .error(
      new Error(
        'TRUST_PROXY must be true, false or a comma-separated list of IP addresses and CIDR ranges',
      ),
    ),
  REQUESTS_PER_MINUTE: Joi.number().integer().min(1).empty('').default(3000),
});

export function readSettings(environment) {
  const {value, error} = settingsSchema.validate(
    {...environment},
    {stripUnknown: true, errors: {wrap: {label: false}}},
  );
  if (error) {
    throw new Error(`Invalid setting: ${error.message}`);
  }
  return value;
}
