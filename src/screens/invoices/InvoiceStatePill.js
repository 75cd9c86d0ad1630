import {useTranslation} from 'react-i18next';
import {Pill} from '~components';

const STATE_TONES = {
  open: 'info',
  partPaid: 'warning',
  overdue: 'negative',
  paid: 'positive',
  void: 'neutral',
};

const InvoiceStatePill = ({state}) => {
  const {t} = useTranslation();
  return (
    <Pill label={t(`invoices.states.${state}`)} tone={STATE_TONES[state]} />
  );
};

export default InvoiceStatePill;
