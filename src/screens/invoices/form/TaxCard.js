import {formatWithholding} from '@yolkasa/books/format';
import {VAT_RATES} from '@yolkasa/books/records/business';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  Notice,
  NumberField,
  Row,
  SelectField,
} from '~components';
import useFormat from '~hooks/useFormat';

const WITHHOLDING_OPTIONS = Array.from({length: 11}, (_, value) => ({
  value,
  label: formatWithholding(value),
}));

const TaxCard = ({preview, setValues}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {suggestedWithholdingNum, withholdingLimit} = preview;

  return (
    <Card>
      <ChoiceField
        name="vatRate"
        label={t('invoices.vatRate')}
        options={VAT_RATES.map(value => ({
          value,
          label: format.percent(value),
        }))}
      />
      <Row align="flex-start">
        <SelectField
          fill
          name="withholdingNum"
          label={t('invoices.withholding')}
          options={WITHHOLDING_OPTIONS}
        />
        <NumberField
          fill
          kind="percent"
          name="stopajRate"
          label={t('invoices.stopaj')}
        />
      </Row>
      {suggestedWithholdingNum !== null && (
        <Notice
          message={t(
            suggestedWithholdingNum === 0
              ? 'invoices.withinWithholdingLimit'
              : 'invoices.aboveWithholdingLimit',
            {limit: format.money(withholdingLimit)},
          )}
          actionLabel={t('invoices.useWithholding', {
            ratio: formatWithholding(suggestedWithholdingNum),
          })}
          onAction={() => setValues({withholdingNum: suggestedWithholdingNum})}
        />
      )}
    </Card>
  );
};

export default TaxCard;
