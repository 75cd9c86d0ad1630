import {compareByName} from '@yolkasa/books/figures/directory';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateFilterChips,
  FieldFrame,
  RECORD_ICONS,
  SelectInput,
  Sheet,
} from '~components';
import useBooks from '~hooks/useBooks';

const listInvoicedCustomers = books =>
  books
    .list('customers')
    .filter(({id}) => books.listBy('invoices', 'customerId', id).length > 0)
    .sort(compareByName);

const InvoiceFilterSheet = ({
  dateFilter,
  customerId,
  onCustomerChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const customerOptions = listInvoicedCustomers(useBooks()).map(customer => ({
    value: customer.id,
    label: customer.title,
    icon: RECORD_ICONS.customers,
  }));

  return (
    <Sheet
      title={t('common.filter')}
      onClose={onClose}
      footer={<Button label={t('invoices.showInvoices')} onPress={onClose} />}>
      <SelectInput
        label={t('fields.customerId')}
        options={[
          {value: null, label: t('invoices.allCustomers')},
          ...customerOptions,
        ]}
        value={customerId}
        onChange={onCustomerChange}
      />
      <FieldFrame label={t('invoices.date')}>
        <DateFilterChips
          filter={dateFilter}
          presets={['all', 'thisMonth', 'lastMonth']}
        />
      </FieldFrame>
    </Sheet>
  );
};

export default InvoiceFilterSheet;
