// The business is a singleton record, so its edits share the change log and the sync of all others.
import Joi from 'joi';
import {createFieldError} from '../errors.js';
import {normalizeTaxNumber} from '../input/identifiers.js';
import {MAX_INVOICE_SEQUENCE} from '../limits.js';
import {foldText} from '../text.js';
import {
  createChoiceField,
  integerField,
  makeOptional,
  nameField,
  noteField,
  rejectWithCode,
  signedAmountField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';

export const VAT_RATES = [0, 1, 10, 20];

const DEFAULT_INVOICE_PREFIX = 'FTR';

// The statutory limit for 2026: ₺12,000 including VAT.
const DEFAULT_WITHHOLDING_LIMIT = 1_200_000;

const invoicePrefixField = Joi.string()
  .trim()
  .custom((text, helpers) => {
    const prefix = foldText(text).toUpperCase();
    return /^[A-Z0-9-]{1,10}$/.test(prefix)
      ? prefix
      : rejectWithCode(helpers, 'invalidInvoicePrefix');
  });

export const getNextInvoiceSequence = ({invoiceCounters}, day) =>
  invoiceCounters[day.slice(0, 4)] ?? 1;

/** Sets `nextInvoiceNo`, which is derived: numbering restarts each year without a write. */
export const addNextInvoiceNo = (record, today) => ({
  ...record,
  nextInvoiceNo: getNextInvoiceSequence(record, today),
});

/** Returns the business with the counter of `day`'s year set to `sequence`. */
export function setNextInvoiceSequence(record, {day, sequence, today}) {
  const invoiceCounters = {
    ...record.invoiceCounters,
    [day.slice(0, 4)]: sequence,
  };
  return addNextInvoiceNo({...record, invoiceCounters}, today);
}

export function createBusinessRecord(fields, {id, ownerUid, now, today}) {
  const record = {id, ...fields, ownerUid, createdAt: now, invoiceCounters: {}};
  return setNextInvoiceSequence(record, {
    day: today,
    sequence: fields.nextInvoiceNo ?? 1,
    today,
  });
}

export const business = defineRecordType({
  type: 'business',
  permissions: {update: 'editBusiness'},
  fields: {
    name: nameField.required(),
    taxNo: nameField.custom(normalizeTaxNumber).required(),
    taxOffice: nameField.required(),
    defaultVat: createChoiceField(VAT_RATES).required(),
    invoicePrefix: makeOptional(invoicePrefixField, DEFAULT_INVOICE_PREFIX),
    // The counter passes the last sequence by one when a year's numbers are exhausted.
    nextInvoiceNo: makeOptional(
      integerField.min(1).max(MAX_INVOICE_SEQUENCE + 1),
    ),
    address: noteField,
    phone: makeOptional(nameField),
    iban: makeOptional(nameField),
    withholdingLimit: makeOptional(
      signedAmountField.min(0),
      DEFAULT_WITHHOLDING_LIMIT,
    ),
  },

  *prepareSave(record, previous, {today}) {
    const currentSequence = getNextInvoiceSequence(previous, today);
    if (
      record.nextInvoiceNo === null ||
      record.nextInvoiceNo === previous.nextInvoiceNo
    ) {
      return {record: addNextInvoiceNo(record, today)};
    }
    if (record.nextInvoiceNo < currentSequence) {
      throw createFieldError('nextInvoiceNo', 'tooSmall', {
        limit: currentSequence,
      });
    }
    if (record.nextInvoiceNo > MAX_INVOICE_SEQUENCE) {
      throw createFieldError('nextInvoiceNo', 'tooLarge', {
        limit: MAX_INVOICE_SEQUENCE,
      });
    }
    return {
      record: setNextInvoiceSequence(record, {
        day: today,
        sequence: record.nextInvoiceNo,
        today,
      }),
    };
  },
});
