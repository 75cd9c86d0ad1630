// Where the trip goes, for whom, and with which vehicle and driver.
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, RecordField, Row} from '~components';
import useDriverSuggestion from '~hooks/useDriverSuggestion';
import RouteFields from './RouteFields';

const AssignmentCard = ({
  origin,
  destination,
  vehicleId,
  driverId,
  isNew,
  isLocked,
  setValues,
}) => {
  const {t} = useTranslation();
  // Changing a saved trip's driver moves pay between accounts, so only a new trip gets the suggestion.
  const suggestDriver = useDriverSuggestion({
    values: {vehicleId, driverId},
    setValues,
  });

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
          onValueChange={isNew ? suggestDriver : undefined}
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

export default memo(AssignmentCard);
