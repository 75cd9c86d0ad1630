import {normalizePlate} from '@yolkasa/books/input/identifiers';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CARD_PADDING,
  Chip,
  ChipScroller,
  DateField,
  Form,
  NumberField,
  RecordActions,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import useRecordForm from '~hooks/useRecordForm';

const SUGGESTED_TYPES = [
  'articulated',
  'tractor',
  'lorry',
  'eightWheeler',
  'van',
];

const VehicleFormScreen = () => {
  const {t} = useTranslation();
  const typeNames = SUGGESTED_TYPES.map(key => t(`vehicles.types.${key}`));
  const form = useRecordForm({
    type: 'vehicles',
    defaults: {type: typeNames[0]},
    savedMessage: t('vehicles.saved'),
  });
  const {values, setValues} = form;

  return (
    <Screen>
      <ScreenHeader title={t(form.record ? 'vehicles.edit' : 'vehicles.new')} />
      <Form form={form}>
        <Card>
          <TextField
            name="plate"
            label={t('fields.plate')}
            autoCapitalize="characters"
            autoCorrect={false}
            onBlur={() =>
              values.plate && setValues({plate: normalizePlate(values.plate)})
            }
          />
          <TextField name="type" label={t('fields.type')} />
          <ChipScroller inset={CARD_PADDING}>
            {typeNames.map(name => (
              <Chip
                key={name}
                label={name}
                isSelected={values.type === name}
                onPress={() => setValues({type: name})}
              />
            ))}
          </ChipScroller>
          <NumberField
            name="startOdometer"
            kind="odometer"
            label={t('fields.startOdometer')}
            hint={t('vehicles.startOdometerHint')}
          />
        </Card>
        <Card title={t('vehicles.documents')}>
          <DateField
            isOptional
            allowsFuture
            name="inspectionDue"
            label={t('fields.inspectionDue')}
          />
          <DateField
            isOptional
            allowsFuture
            name="insuranceDue"
            label={t('fields.insuranceDue')}
          />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t('vehicles.deleteTitle')}
          deleteMessage={t('common.deleteFromLists')}
        />
      </Form>
      <SubmitBar form={form} label={t('vehicles.save')} />
    </Screen>
  );
};

export default VehicleFormScreen;
