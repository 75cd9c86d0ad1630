// What was said shows as text. What was not said is chosen on the card.
import {
  findOnlyActiveId,
  getRecordName,
} from '@yolkasa/books/figures/directory';
import {useTranslation} from 'react-i18next';
import {DetailRow, Divider, RecordField, RouteLabel, Row} from '~components';
import useBooks from '~hooks/useBooks';
import useDriverSuggestion from '~hooks/useDriverSuggestion';
import RouteFields from '~screens/trips/form/RouteFields';
import ProposalCard from './ProposalCard';
import TripPrice from './TripPrice';
import useProposalForm from './useProposalForm';

const REFERENCE_TYPES = {
  customerId: 'customers',
  vehicleId: 'vehicles',
  driverId: 'drivers',
};

const TripProposal = ({turn}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const {payload} = turn;
  const form = useProposalForm({
    turn,
    savedMessage: t('trips.saved'),
    initialValues: {
      ...payload,
      date: payload.date ?? turn.day,
      customerId: payload.customerId ?? findOnlyActiveId(books, 'customers'),
      vehicleId: payload.vehicleId ?? findOnlyActiveId(books, 'vehicles'),
      driverId: payload.driverId ?? findOnlyActiveId(books, 'drivers'),
      costs: [],
    },
  });
  const suggestDriver = useDriverSuggestion(form);
  const {origin, destination} = form.values;
  const referenceFields = Object.keys(REFERENCE_TYPES);
  const spokenFields = referenceFields.filter(name => payload[name]);

  const renderPicker = (name, props) =>
    !payload[name] && (
      <RecordField
        placeholderColor="warning"
        name={name}
        type={REFERENCE_TYPES[name]}
        label={t(`fields.${name}`)}
        {...props}
      />
    );

  return (
    <ProposalCard form={form}>
      {payload.origin && payload.destination ? (
        <RouteLabel variant="title" origin={origin} destination={destination} />
      ) : (
        <RouteFields
          origin={origin}
          destination={destination}
          setValues={form.setValues}
        />
      )}
      {spokenFields.map(name => (
        <DetailRow
          key={name}
          label={t(`fields.${name}`)}
          value={getRecordName(books.get(REFERENCE_TYPES[name], payload[name]))}
        />
      ))}
      <TripPrice payload={payload} form={form} />
      {spokenFields.length < referenceFields.length && <Divider />}
      {renderPicker('customerId')}
      {!(payload.vehicleId && payload.driverId) && (
        <Row align="flex-start">
          {renderPicker('vehicleId', {
            fill: true,
            onValueChange: payload.driverId ? undefined : suggestDriver,
          })}
          {renderPicker('driverId', {fill: true})}
        </Row>
      )}
    </ProposalCard>
  );
};

export default TripProposal;
