import {addDays} from '../days.js';
import {compareStrings} from '../store/ordering.js';
import {listActiveRecords} from './directory.js';

export const DOCUMENT_FIELDS = ['inspectionDue', 'insuranceDue'];

const EXPIRY_WARNING_DAYS = 30;

/** Whether a document that is valid until `date` has expired or soon will. */
export const isExpiring = (date, today) =>
  date !== null && date <= addDays(today, EXPIRY_WARNING_DAYS);

/** Returns [{vehicle, field, date}] for the active vehicles' expired and expiring documents, earliest first. */
export const listExpiringDocuments = (books, today) =>
  listActiveRecords(books, 'vehicles')
    .flatMap(vehicle =>
      DOCUMENT_FIELDS.map(field => ({vehicle, field, date: vehicle[field]})),
    )
    .filter(({date}) => isExpiring(date, today))
    .sort((first, second) => compareStrings(first.date, second.date));
