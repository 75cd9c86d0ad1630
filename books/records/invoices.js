import Joi from 'joi';
import {findRecords, getRecord} from '../changes/queries.js';
import {addDays} from '../days.js';
import {createFieldError, createStateError, DomainError} from '../errors.js';
import {
  calculateInvoiceTotals,
  exceedsAmountLimit,
} from '../figures/invoiceTotals.js';
import {
  MAX_AMOUNT,
  MAX_INVOICE_LINES,
  MAX_INVOICE_SEQUENCE,
  MAX_QUANTITY,
} from '../limits.js';
import {sumLineTotals} from '../money.js';
import {
  amountField,
  createChoiceField,
  createDecimalField,
  dayField,
  idField,
  integerField,
  longTextField,
  makeOptional,
} from '../validation.js';
import {
  getNextInvoiceSequence,
  setNextInvoiceSequence,
  VAT_RATES,
} from './business.js';
import {defineRecordType} from './defineRecordType.js';

// Withholding code 624, road freight.
export const DEFAULT_WITHHOLDING_NUM = 2;

export const invoiceLineSchema = Joi.object({
  description: longTextField.required(),
  qty: createDecimalField(3, MAX_QUANTITY).positive().required(),
  unitPrice: amountField.required(),
  tripId: makeOptional(idField),
});

function assertTripInvoiceable(trip, line, path, invoice) {
  if (!trip) {
    throw createFieldError(`${path}.tripId`, 'unknownReference', {
      type: 'trips',
    });
  }
  if (trip.customerId !== invoice.customerId) {
    throw createFieldError(`${path}.tripId`, 'tripCustomerMismatch');
  }
  if (trip.status !== 'completed') {
    throw createStateError(
      `${path}.tripId`,
      trip.status === 'invoiced' ? 'tripInvoiced' : 'tripNotCompleted',
    );
  }
  if (line.qty !== 1 || line.unitPrice !== trip.freightPrice) {
    throw createStateError(`${path}.unitPrice`, 'tripPriceChanged', {
      amount: trip.freightPrice,
    });
  }
}

function* markTripsInvoiced(invoice) {
  const writes = [];
  for (const [index, line] of invoice.lines.entries()) {
    if (!line.tripId) {
      continue;
    }
    if (writes.some(write => write.id === line.tripId)) {
      throw createFieldError(`lines.${index}.tripId`, 'duplicateItem');
    }
    const trip = yield getRecord('trips', line.tripId);
    assertTripInvoiceable(trip, line, `lines.${index}`, invoice);
    writes.push({
      type: 'trips',
      id: trip.id,
      record: {...trip, status: 'invoiced', invoiceId: invoice.id},
    });
  }
  return writes;
}

function assertTotalsInRange(totals) {
  if (exceedsAmountLimit(totals)) {
    throw createFieldError('lines', 'amountTooLarge', {amount: MAX_AMOUNT});
  }
  if (totals.net === 0) {
    throw createFieldError('lines', 'notPositive');
  }
}

/** Returns the number that an invoice dated `day` would take now. */
export const getNextInvoiceNumber = (business, day) =>
  business.invoicePrefix +
  day.slice(0, 4) +
  String(getNextInvoiceSequence(business, day)).padStart(6, '0');

export const getInvoiceDueDate = (customer, day) =>
  addDays(day, customer.termDays);

const copyPartyDetails = (name, {taxNo, taxOffice, address, phone}) => ({
  name,
  taxNo,
  taxOffice,
  address,
  phone,
});

export const invoices = defineRecordType({
  type: 'invoices',
  sourceType: 'invoice',
  isImmutable: true,
  lineField: 'lines',
  permissions: {void: 'voidInvoice'},
  fields: {
    customerId: idField.required(),
    date: dayField.required(),
    lines: Joi.array()
      .min(1)
      .max(MAX_INVOICE_LINES)
      .items(invoiceLineSchema)
      .required(),
    vatRate: makeOptional(createChoiceField(VAT_RATES)),
    withholdingNum: makeOptional(
      integerField.min(0).max(10),
      DEFAULT_WITHHOLDING_NUM,
    ),
    stopajRate: makeOptional(createDecimalField(2, 100).min(0), 0),
  },
  initialState: {status: 'issued'},
  references: [{field: 'customerId', type: 'customers'}],

  *prepareSave(draft, previous, {today}) {
    const business = yield getRecord('business');
    const customer = yield getRecord('customers', draft.customerId);
    const vatRate = draft.vatRate ?? business.defaultVat;
    const totals = calculateInvoiceTotals({...draft, vatRate});
    assertTotalsInRange(totals);
    const tripWrites = yield* markTripsInvoiced(draft);
    const sequence = getNextInvoiceSequence(business, draft.date);
    if (sequence > MAX_INVOICE_SEQUENCE) {
      throw new DomainError('invoiceNumbersExhausted');
    }
    const record = {
      ...draft,
      ...totals,
      vatRate,
      number: getNextInvoiceNumber(business, draft.date),
      dueDate: getInvoiceDueDate(customer, draft.date),
      seller: {
        ...copyPartyDetails(business.name, business),
        iban: business.iban,
      },
      buyer: copyPartyDetails(customer.title, customer),
    };
    const advancedBusiness = setNextInvoiceSequence(business, {
      day: draft.date,
      sequence: sequence + 1,
      today,
    });
    return {
      record,
      dependentWrites: [
        ...tripWrites,
        {type: 'business', id: business.id, record: advancedBusiness},
      ],
    };
  },

  actions: {
    void: {
      *apply(invoice) {
        const trips = yield findRecords('trips', 'invoiceId', invoice.id);
        return {
          record: {...invoice, status: 'void'},
          dependentWrites: trips.map(trip => ({
            type: 'trips',
            id: trip.id,
            record: {...trip, status: 'completed', invoiceId: null},
          })),
        };
      },
    },
  },

  listPostings({customerId, status, lines, net, payable, dueDate}) {
    const party = {partyType: 'customer', partyId: customerId};
    const debit = {
      ...party,
      kind: 'debit',
      amount: payable,
      effect: payable,
      dueDate,
    };
    if (status === 'void') {
      const credit = {
        ...party,
        kind: 'collection',
        amount: payable,
        effect: -payable,
      };
      return [
        {...debit, category: 'voidInvoice'},
        {...credit, category: 'voidInvoice'},
      ];
    }
    // The trips have already posted their freight as income.
    const freight = sumLineTotals(lines.filter(line => line.tripId));
    return [
      {...debit, category: 'invoice'},
      {...party, kind: 'income', amount: net - freight, category: 'invoice'},
    ];
  },
});
