import {
  DOCUMENT_FIELDS,
  isExpiring,
} from '@yolkasa/books/figures/vehicleDocuments';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useTranslation} from 'react-i18next';
import {CATEGORY_ICONS, ListRow, RowGroup} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';
import {describeTimeLeft, getExpiryTone} from './documentLabels';

const DOCUMENT_ICONS = {
  inspectionDue: ClipboardCheck,
  insuranceDue: CATEGORY_ICONS.insurance,
};

const VehicleDocuments = ({vehicle, onEdit}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();

  function renderDocument(field) {
    const date = vehicle[field];
    const tone = isExpiring(date, today)
      ? getExpiryTone(date, today)
      : undefined;
    return (
      <ListRow
        key={field}
        hasChevron
        icon={DOCUMENT_ICONS[field]}
        tone={tone}
        title={t(`vehicles.documentNames.${field}`)}
        subtitle={
          date
            ? joinDetails(
                format.fullDay(date),
                describeTimeLeft(date, {today, t}),
              )
            : t('vehicles.addDocumentDate')
        }
        subtitleColor={tone}
        onPress={onEdit}
      />
    );
  }

  return <RowGroup>{DOCUMENT_FIELDS.map(renderDocument)}</RowGroup>;
};

export default VehicleDocuments;
