import {useRoute} from '@react-navigation/native';
import {getDefaultSalaryFrom} from '@yolkasa/books/records/drivers';
import useBooks from '~hooks/useBooks';
import useReplica from '~hooks/useReplica';
import useToday from '~hooks/useToday';
import {usePartyForm} from './PartyForm';

// An empty pay field means no such pay.
const toFields = values => ({
  ...values,
  monthlySalary: values.monthlySalary ?? 0,
  perTripPay: values.perTripPay ?? 0,
});

const useDriverForm = () => {
  const today = useToday();
  const {submitChange} = useReplica();
  const driver = useBooks().get('drivers', useRoute().params?.id);
  const defaultMonth = getDefaultSalaryFrom(driver, today);

  // The rule does not backdate a first salary to an unchanged salaryFrom. When the user picks that very month,
  // the stored one is moved to the default first, so that the choice arrives as a change.
  async function refreshStoredMonth({salaryFrom}) {
    if (
      driver &&
      driver.salaryFrom !== defaultMonth &&
      salaryFrom !== defaultMonth
    ) {
      await submitChange({
        type: 'drivers',
        id: driver.id,
        action: 'update',
        fields: {salaryFrom: defaultMonth},
      });
    }
    return true;
  }

  return usePartyForm('driver', {
    toValues: fields => ({
      ...fields,
      monthlySalary: fields.monthlySalary || null,
      perTripPay: fields.perTripPay || null,
      salaryFrom:
        fields.salaryFrom === (driver?.salaryFrom ?? null)
          ? defaultMonth
          : fields.salaryFrom,
    }),
    toFields,
    confirmSave: refreshStoredMonth,
  });
};

export default useDriverForm;
