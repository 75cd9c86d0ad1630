import Joi from 'joi';
import {
  business,
  getNextInvoiceSequence,
  setNextInvoiceSequence,
} from '../records/business.js';
import {getNextInvoiceNumber} from '../records/invoices.js';
import {validateFields} from '../validation.js';

const numberingSchema = Joi.object({
  invoicePrefix: business.fields.invoicePrefix,
  nextInvoiceNo: business.fields.nextInvoiceNo,
}).unknown();

/** Returns the next invoice's number once `fields` are saved to the business `record`, or null when they are invalid. */
export function previewInvoiceNumber(record, fields, today) {
  const {value, errors} = validateFields(numberingSchema, fields);
  const currentSequence = getNextInvoiceSequence(record, today);
  const sequence = value?.nextInvoiceNo ?? currentSequence;
  if (errors || sequence < currentSequence) {
    return null;
  }
  const edited = setNextInvoiceSequence(
    {...record, invoicePrefix: value.invoicePrefix},
    {day: today, sequence, today},
  );
  return getNextInvoiceNumber(edited, today);
}
