import {useTranslation} from 'react-i18next';
import {Pill} from '~components';

const STATUS_TONES = {
  planned: 'warning',
  completed: 'positive',
  invoiced: 'info',
  cancelled: 'neutral',
};

const TripStatusPill = ({status}) => {
  const {t} = useTranslation();
  return (
    <Pill label={t(`trips.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
};

export default TripStatusPill;
