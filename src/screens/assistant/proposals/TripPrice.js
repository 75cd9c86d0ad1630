import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {useTranslation} from 'react-i18next';
import {DetailRow, NumberField, Row} from '~components';
import useFormat from '~hooks/useFormat';

/** Asks for the price, and for the tonnage when only a rate per tonne was said. */
const PriceFields = ({ratePerTonne, setValues}) => {
  const {t} = useTranslation();
  return (
    <Row align="flex-start">
      {Boolean(ratePerTonne) && (
        <NumberField
          fill
          name="tonnage"
          kind="tonnage"
          label={t('fields.tonnage')}
          onValueChange={tonnage =>
            setValues({
              ratePerTonne,
              freightPrice: calculateFreightPrice({tonnage, ratePerTonne}),
            })
          }
        />
      )}
      <NumberField
        fill
        name="freightPrice"
        label={t('fields.freightPrice')}
        onValueChange={() => setValues({ratePerTonne: null})}
      />
    </Row>
  );
};

const TripPrice = ({payload, form: {values, setValues}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {tonnage, ratePerTonne, freightPrice} = payload;

  if (freightPrice && freightPrice === calculateFreightPrice(payload)) {
    return (
      <DetailRow
        label={`${format.tonnage(tonnage)} × ${format.money(ratePerTonne)}`}
        value={format.money(freightPrice)}
      />
    );
  }
  return (
    <>
      {Boolean(tonnage) && (
        <DetailRow
          label={t('fields.tonnage')}
          value={format.tonnage(tonnage)}
        />
      )}
      {Boolean(values.ratePerTonne) && (
        <DetailRow
          label={t('fields.ratePerTonne')}
          value={format.money(values.ratePerTonne)}
        />
      )}
      {freightPrice ? (
        <DetailRow
          label={t('fields.freightPrice')}
          value={format.money(freightPrice)}
        />
      ) : (
        <PriceFields ratePerTonne={ratePerTonne} setValues={setValues} />
      )}
    </>
  );
};

export default TripPrice;
