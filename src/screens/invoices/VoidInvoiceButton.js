import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '~components';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';
import useInvoiceChanges from '~hooks/useInvoiceChanges';
import useSession from '~hooks/useSession';

const VoidInvoiceButton = ({invoice}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {hasPermission} = useSession();
  const {showToast, showDialog} = useFeedback();
  const {voidInvoice} = useInvoiceChanges();
  const [isVoiding, setIsVoiding] = useState(false);

  async function confirmAndVoid() {
    const isConfirmed = await showDialog({
      title: t('invoices.voidTitle', {number: invoice.number}),
      message: t('invoices.voidMessage', {
        amount: format.money(invoice.payable),
      }),
      dismissLabel: t('invoices.keep'),
      actions: [{label: t('invoices.void'), value: true, kind: 'danger'}],
    });
    if (!isConfirmed) {
      return;
    }
    setIsVoiding(true);
    try {
      await voidInvoice(invoice.id);
      showToast(t('invoices.voided'));
    } catch (error) {
      showDialog({
        title: t('invoices.voidFailed'),
        message: format.error(error),
      });
    } finally {
      setIsVoiding(false);
    }
  }

  return hasPermission('voidInvoice') ? (
    <Button
      kind="danger"
      icon={Ban}
      label={t('invoices.void')}
      isLoading={isVoiding}
      disabled={isVoiding}
      onPress={confirmAndVoid}
    />
  ) : (
    <Text variant="caption" color="muted" align="center">
      {t('invoices.onlyOwnerVoids')}
    </Text>
  );
};

export default VoidInvoiceButton;
