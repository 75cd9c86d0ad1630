import {
  getFillFigures,
  getLatestOdometer,
} from '@yolkasa/books/figures/fuelConsumption';
import {filterFuelEntries} from '@yolkasa/books/figures/fuelList';
import {listLinkedTrips} from '@yolkasa/books/figures/fuelMatches';
import {getFuelPayer} from '@yolkasa/books/figures/fuelPayments';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {
  Card,
  CheckField,
  DateField,
  Form,
  Notice,
  NumberField,
  RecordActions,
  RecordField,
  Row,
  Screen,
  ScreenHeader,
  SubmitBar,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import FuelFigure from '../FuelFigure';
import {formatConsumption} from '../fuelLabels';
import PayerFields from './PayerFields';
import TimeField from './TimeField';
import TripLinks from './TripLinks';
import useFuelForm from './useFuelForm';

// Beyond the range of a lorry's tanks. A reading with an extra digit would block every later entry.
const MAX_PLAUSIBLE_DISTANCE_KM = 5000;

const FuelForm = ({entryId, isNew}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const form = useFuelForm({entryId, isNew});
  const {record} = form;
  const {vehicleId, date} = form.values;
  const vehicle = books.get('vehicles', vehicleId);
  const {previous, distance, consumption, pricePerLitre} = getFillFigures(
    books,
    {...record, ...form.draft.fields},
  );
  const hasSameDayEntry =
    vehicle !== undefined &&
    filterFuelEntries(books, {
      vehicleId,
      range: {from: date, to: date},
    }).entries.some(entry => entry !== record);

  const describeLastReading = () =>
    previous
      ? t('fuel.lastReading', {
          odometer: format.kilometres(previous.odometer),
          date: format.day(previous.date),
        })
      : t('fuel.startReading', {
          odometer: format.kilometres(vehicle.startOdometer),
        });

  function describeDeletion() {
    const effect = t(`fuel.deleteMessages.${getFuelPayer(record)}`, {
      amount: format.money(record.amount),
    });
    return listLinkedTrips(books, record.id).length > 0
      ? `${effect} ${t('fuel.deleteLinkedMessage')}`
      : effect;
  }

  return (
    <Screen>
      <ScreenHeader title={t(record ? 'fuel.edit' : 'fuel.new')} />
      <Form form={form}>
        <Card>
          <RecordField
            name="vehicleId"
            type="vehicles"
            label={t('fields.vehicleId')}
            getDetail={option =>
              format.kilometres(getLatestOdometer(books, option))
            }
          />
          <NumberField
            name="odometer"
            kind="odometer"
            label={t('fields.odometer')}
            hint={vehicle && describeLastReading()}
          />
          {distance > MAX_PLAUSIBLE_DISTANCE_KM && (
            <Notice
              tone="warning"
              message={t('fuel.implausibleDistance', {
                distance: format.kilometres(distance),
              })}
            />
          )}
          <Row gap="md" align="flex-start">
            <NumberField
              fill
              name="litres"
              kind="litres"
              label={t('fields.litres')}
            />
            <NumberField fill name="amount" label={t('fields.amount')} />
          </Row>
          <Row gap="md" align="flex-start">
            <DateField fill name="date" label={t('fields.date')} />
            <TimeField fill name="time" />
          </Row>
          {hasSameDayEntry && (
            <Text variant="caption" color="muted">
              {t('fuel.sameDayHint')}
            </Text>
          )}
          <CheckField
            name="partial"
            label={t('fields.partial')}
            hint={t('fuel.partialHint')}
          />
        </Card>
        <TripLinks form={form} />
        <Card>
          <PayerFields form={form} />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t('fuel.deleteTitle')}
          deleteMessage={record && describeDeletion()}
        />
      </Form>
      <SubmitBar form={form} label={t('fuel.save')}>
        <Row wrap gap="md" justify="space-between">
          <FuelFigure
            label={t('fuel.sinceLastFill')}
            value={distance}
            formatValue={format.kilometres}
            testID="fuel-distance"
          />
          <FuelFigure
            label={t('fuel.consumption')}
            value={consumption}
            formatValue={value => formatConsumption(value, format)}
            testID="fuel-consumption"
          />
          <FuelFigure
            label={t('fuel.pricePerLitre')}
            value={pricePerLitre}
            formatValue={format.money}
            testID="fuel-price"
          />
        </Row>
      </SubmitBar>
    </Screen>
  );
};

// A trip line links to the entry by id, so a new entry gets its id before the form mounts.
const FuelFormScreen = ({navigation, route}) => {
  const {id, newId} = route.params ?? {};
  const entryId = id ?? newId;

  useEffect(() => {
    if (!entryId) {
      navigation.setParams({newId: createUuid()});
    }
  }, [entryId, navigation]);

  return entryId ? <FuelForm entryId={entryId} isNew={!id} /> : <Screen />;
};

export default FuelFormScreen;
