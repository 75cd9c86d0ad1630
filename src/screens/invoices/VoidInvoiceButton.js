import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '~components';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';
import useInvoiceChanges from '~hooks/useInvoiceChanges';
import useOnlineAction from '~hooks/useOnlineAction';
import useSession from '~hooks/useSession';

const VoidInvoiceButton = ({invoice}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {hasPermission} = useSession();
  const {showDialog} = useFeedback();
  const {voidInvoice} = useInvoiceChanges();
  const {runAction, isRunning: isVoiding} = useOnlineAction({
    action: () => voidInvoice(invoice.id),
    successMessage: t('invoices.voided'),
    failureTitle: t('invoices.voidFailed'),
  });

  async function confirmAndVoid() {
    const isConfirmed = await showDialog({
      title: t('invoices.voidTitle', {number: invoice.number}),
      message: t('invoices.voidMessage', {
        amount: format.money(invoice.payable),
      }),
      dismissLabel: t('invoices.keep'),
      actions: [{label: t('invoices.void'), value: true, kind: 'danger'}],
    });
    if (isConfirmed) {
      await runAction();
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
