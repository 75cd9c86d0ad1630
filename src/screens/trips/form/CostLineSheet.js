import {getEarlierDay} from '@yolkasa/books/days';
import {MAX_NOTE_LENGTH} from '@yolkasa/books/limits';
import {COST_PAYERS} from '@yolkasa/books/records/tripCosts';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateInput,
  FieldFrame,
  LabeledInput,
  Notice,
  SegmentedControl,
  Sheet,
} from '~components';
import useToday from '~hooks/useToday';

const CostLineSheet = ({line, tripDate, onChange, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const hasPayer = line.kind !== 'driverPay' && !line.fuelEntryId;

  return (
    <Sheet
      title={t(`costKinds.${line.kind}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      {hasPayer ? (
        <FieldFrame
          label={t('fields.paidBy')}
          hint={t(`trips.payerHints.${line.paidBy ?? 'none'}`)}>
          <SegmentedControl
            label={t('fields.paidBy')}
            options={[null, ...COST_PAYERS].map(value => ({
              value,
              label: t(`trips.payers.${value ?? 'none'}`),
            }))}
            value={line.paidBy}
            onChange={paidBy => onChange({paidBy})}
          />
        </FieldFrame>
      ) : (
        <Notice
          message={t(
            line.fuelEntryId
              ? 'trips.payerHints.fuelEntry'
              : 'trips.payerHints.driverAccount',
          )}
        />
      )}
      {hasPayer && line.paidBy && (
        <DateInput
          label={t('trips.paidOn')}
          value={line.date ?? getEarlierDay(tripDate, today)}
          onChange={date => onChange({date})}
        />
      )}
      <LabeledInput
        label={t('fields.note')}
        value={line.note}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        onChange={note => onChange({note})}
        onSubmitEditing={onClose}
      />
    </Sheet>
  );
};

export default CostLineSheet;
