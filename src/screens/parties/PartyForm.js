// The frame of the customer, driver and supplier forms, with the opening balance that they share.
import {getBalanceSide} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  Form,
  NumberField,
  RecordActions,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import useRecordForm from '~hooks/useRecordForm';

const SIGNS = [1, -1];

// The number pad has no minus key, so the form holds the balance's size and sign apart.
const splitOpeningBalance = ({openingBalance, ...fields}) => ({
  ...fields,
  openingBalance: Math.abs(openingBalance) || null,
  openingSign: openingBalance < 0 ? -1 : 1,
});

const joinOpeningBalance = ({openingBalance, openingSign, ...fields}) => ({
  ...fields,
  openingBalance:
    openingBalance > 0 && typeof openingBalance === 'number'
      ? openingSign * openingBalance
      : (openingBalance ?? 0),
});

/** Takes the options of useRecordForm. */
export function usePartyForm(
  partyType,
  {toValues = fields => fields, toFields = values => values, ...options} = {},
) {
  const {t} = useTranslation();
  const form = useRecordForm({
    type: PARTY_RECORD_TYPES[partyType],
    savedMessage: t(`parties.${partyType}.saved`),
    toValues: fields => splitOpeningBalance(toValues(fields)),
    toFields: values => toFields(joinOpeningBalance(values)),
    ...options,
  });
  return {...form, partyType};
}

export const PhoneField = () => {
  const {t} = useTranslation();
  return <TextField name="phone" label={t('fields.phone')} inputMode="tel" />;
};

export const PartyForm = ({form, children}) => {
  const {t} = useTranslation();
  const {partyType} = form;
  const signOptions = SIGNS.map(value => ({
    value,
    label: t(`parties.sides.${getBalanceSide(partyType, value)}`),
  }));

  return (
    <Screen>
      <ScreenHeader
        title={t(`parties.${partyType}.${form.record ? 'edit' : 'new'}`)}
      />
      <Form form={form}>
        {children}
        <Card>
          <NumberField
            name="openingBalance"
            label={t('fields.openingBalance')}
            hint={t('parties.openingBalanceHint')}
          />
          {Boolean(form.values.openingBalance) && (
            <ChoiceField
              name="openingSign"
              label={t('parties.whoOwes')}
              options={signOptions}
            />
          )}
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t(`parties.${partyType}.deleteTitle`)}
          deleteMessage={t('common.deleteFromLists')}
        />
      </Form>
      <SubmitBar form={form} label={t(`parties.${partyType}.save`)} />
    </Screen>
  );
};
