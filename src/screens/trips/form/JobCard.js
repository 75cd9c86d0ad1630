// Where the trip goes, for whom, and with which vehicle and driver.
import {findLastDriverId} from '@yolkasa/books/figures/tripSuggestions';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, RecordField, Row} from '~components';
import useBooks from '~hooks/useBooks';
import RouteFields from './RouteFields';

const JobCard = ({
  origin,
  destination,
  vehicleId,
  driverId,
  isNew,
  isLocked,
  setValues,
}) => {
  const {t} = useTranslation();
  const books = useBooks();

  // Changing a saved trip's driver moves pay between accounts, so only a new trip gets the suggestion.
  function suggestDriver(chosenVehicleId) {
    const isUnchosen =
      !driverId || driverId === findLastDriverId(books, vehicleId);
    if (isNew && isUnchosen) {
      setValues({
        driverId: findLastDriverId(books, chosenVehicleId) ?? driverId,
      });
    }
  }

  return (
    <Card gap="sm">
      <RouteFields
        origin={origin}
        destination={destination}
        setValues={setValues}
      />
      <RecordField
        name="customerId"
        type="customers"
        label={t('fields.customerId')}
        disabled={isLocked}
      />
      <Row align="flex-start">
        <RecordField
          fill
          name="vehicleId"
          type="vehicles"
          label={t('fields.vehicleId')}
          onValueChange={suggestDriver}
        />
        <RecordField
          fill
          name="driverId"
          type="drivers"
          label={t('fields.driverId')}
        />
      </Row>
    </Card>
  );
};

export default memo(JobCard);
