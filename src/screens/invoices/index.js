import InvoiceDocumentScreen from './document/InvoiceDocumentScreen';
import InvoiceFormScreen from './form/InvoiceFormScreen';
import InvoiceDetailScreen from './InvoiceDetailScreen';
import InvoiceListScreen from './InvoiceListScreen';
import UninvoicedTripsScreen from './UninvoicedTripsScreen';

export default {
  Invoices: InvoiceListScreen,
  InvoiceForm: InvoiceFormScreen,
  InvoiceDetail: InvoiceDetailScreen,
  InvoiceDocument: InvoiceDocumentScreen,
  UninvoicedTrips: UninvoicedTripsScreen,
};
