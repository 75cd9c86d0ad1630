import {getPeriod} from '@yolkasa/books/days';
import {DEMO_ACCOUNTS} from '../../dev/preview/public/demoAccounts.js';
import {api, today} from './renderApp.js';

export async function fetchLatestId({token}, type) {
  const {data} = await api.request({path: `/${type}`, token});
  return data.items[0].id;
}

/** Returns the params of each route that requires some. A route that is missing here opens without params. */
export async function fetchRouteParams(session) {
  const [customerId, driverId, invoiceId, tripId, vehicleId] =
    await Promise.all(
      ['customers', 'drivers', 'invoices', 'trips', 'vehicles'].map(type =>
        fetchLatestId(session, type),
      ),
    );
  // Last month has entries on any day of the year.
  const range = getPeriod('month', today, -1);
  const customer = {partyType: 'customer', partyId: customerId};

  return {
    CashBookDocument: {range},
    DriverSettlement: {driverId},
    ForgotPassword: {email: DEMO_ACCOUNTS.owner},
    InvoiceDetail: {id: invoiceId},
    InvoiceDocument: {id: invoiceId},
    InvoiceForm: {customerId},
    PeriodEntries: {kind: 'expense', ...range},
    RecordHistory: {type: 'trips', id: tripId},
    ReportDocument: {group: 'month', day: range.from},
    ResetPassword: {email: DEMO_ACCOUNTS.owner},
    Statement: customer,
    StatementDocument: {...customer, range},
    TripDetail: {id: tripId},
    VehicleDetail: {id: vehicleId},
    VehicleProfits: range,
  };
}
