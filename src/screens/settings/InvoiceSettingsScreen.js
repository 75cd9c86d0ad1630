import {previewInvoiceNumber} from '@yolkasa/books/figures/invoiceNumberPreview';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  Notice,
  NumberField,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import OfflineNotice from '~components/access/OfflineNotice';
import useBusinessForm from '~hooks/useBusinessForm';
import useFeedback from '~hooks/useFeedback';
import useToday from '~hooks/useToday';
import {DefaultVatField} from './BusinessFields';

const InvoiceSettingsScreen = () => {
  const {t} = useTranslation();
  const {showDialog} = useFeedback();
  const today = useToday();
  const form = useBusinessForm({
    draftKey: 'business:invoices',
    confirmSave: confirmSkippedNumbers,
  });
  const number = previewInvoiceNumber(form.record, form.values, today);

  function confirmSkippedNumbers({nextInvoiceNo}) {
    const skipsNumbers = nextInvoiceNo > form.record.nextInvoiceNo;
    return (
      !skipsNumbers ||
      showDialog({
        title: t('settings.raiseNumberTitle'),
        message: t('settings.raiseNumberMessage', {number}),
        actions: [{label: t('settings.raiseNumber'), value: true}],
      })
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.invoiceSettings')}
        subtitle={t('settings.invoiceSettingsHint')}
      />
      <Form form={form}>
        <OfflineNotice />
        <Card title={t('settings.numbering')}>
          <TextField
            name="invoicePrefix"
            label={t('fields.invoicePrefix')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            name="nextInvoiceNo"
            kind="integer"
            label={t('fields.nextInvoiceNo')}
            hint={t('settings.nextNumberHint')}
          />
          {number !== null && (
            <Notice
              icon={RECORD_ICONS.invoices}
              message={t('settings.nextInvoice', {number})}
            />
          )}
        </Card>
        <Card title={t('settings.taxes')}>
          <DefaultVatField />
          <NumberField
            name="withholdingLimit"
            label={t('fields.withholdingLimit')}
            hint={t('settings.withholdingLimitHint')}
          />
        </Card>
      </Form>
      <SubmitBar form={form} label={t('settings.save')} />
    </Screen>
  );
};

export default InvoiceSettingsScreen;
