import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {findLastTripOnRoute} from '@yolkasa/books/figures/tripSuggestions';
import {convertKilogramsToTonnage} from '@yolkasa/books/input/numbers';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice, NumberField, Row} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useStableCallback from '~hooks/useStableCallback';
import LastPriceNotice from './LastPriceNotice';

/** `values` are the form's origin, destination, customerId, tonnage, ratePerTonne and freightPrice. */
const PriceCard = ({savedTrip, disabled, setValues, ...values}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {origin, destination, customerId} = values;
  const excludedId = savedTrip?.id;
  const lastTrip = useMemo(
    () =>
      findLastTripOnRoute(books, {origin, destination, customerId, excludedId}),
    [books, origin, destination, customerId, excludedId],
  );
  const tonnageFromKilograms = convertKilogramsToTonnage(values.tonnage);

  // While there is a rate, the price is tonnage × rate. Typing a total removes the rate.
  function updateFactors(changes) {
    const factors = {...values, ...changes};
    const wasCalculated = values.freightPrice === calculateFreightPrice(values);
    setValues({
      ...changes,
      freightPrice:
        calculateFreightPrice(factors) ??
        (wasCalculated ? null : values.freightPrice),
    });
  }

  const applyLastPrice = useStableCallback(() => {
    const {ratePerTonne, freightPrice} = lastTrip;
    if (calculateFreightPrice({tonnage: values.tonnage, ratePerTonne})) {
      updateFactors({ratePerTonne});
    } else {
      setValues({ratePerTonne: null, freightPrice});
    }
  });

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <NumberField
          fill
          name="tonnage"
          kind="tonnage"
          label={t('fields.tonnage')}
          disabled={disabled}
          onValueChange={tonnage => updateFactors({tonnage})}
        />
        <NumberField
          fill
          name="ratePerTonne"
          label={t('fields.ratePerTonne')}
          disabled={disabled}
          onValueChange={ratePerTonne => updateFactors({ratePerTonne})}
        />
      </Row>
      {tonnageFromKilograms !== null && (
        <Notice
          tone="warning"
          message={t('trips.kilogramsQuestion', {
            kilograms: format.number(values.tonnage),
          })}
          actionLabel={t('trips.useTonnage', {
            tonnage: format.tonnage(tonnageFromKilograms),
          })}
          onAction={() => updateFactors({tonnage: tonnageFromKilograms})}
        />
      )}
      <NumberField
        name="freightPrice"
        variant="section"
        label={t('trips.freightPriceLabel')}
        disabled={disabled}
        onValueChange={() => setValues({ratePerTonne: null})}
      />
      {lastTrip && !disabled && (
        <LastPriceNotice
          trip={lastTrip}
          isApplied={values.freightPrice === lastTrip.freightPrice}
          onApply={applyLastPrice}
        />
      )}
    </Card>
  );
};

export default memo(PriceCard);
