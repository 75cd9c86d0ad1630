// The end of the shared invoice: the totals in the statutory order, the payable in words, and the IBAN.
import {formatWithholding} from '@yolkasa/books/format';
import {spellAmount} from '@yolkasa/books/amountInWords';
import {getTotalWithVat} from '@yolkasa/books/figures/invoiceTotals';
import {formatIban} from '@yolkasa/books/input/iban';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, DocumentText, Row} from '~components';
import useFormat from '~hooks/useFormat';
import {radii, spacing, useTheme} from '~theme';

const TotalRow = ({label, amount, isPayable}) => {
  const {colors} = useTheme();
  const format = useFormat();
  const textProps = isPayable && {size: 14, weight: 'bold', color: 'onHeader'};
  return (
    <Row
      justify="space-between"
      style={[
        styles.total,
        {borderColor: colors.border},
        isPayable && {backgroundColor: colors.header},
      ]}>
      <DocumentText {...textProps}>{label}</DocumentText>
      <DocumentText weight="semiBold" {...textProps}>
        {format.money(amount)}
      </DocumentText>
    </Row>
  );
};

const InvoiceSummary = ({invoice}) => {
  const {t, i18n} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const {seller} = invoice;

  return (
    <>
      <Column style={styles.totals}>
        <TotalRow label={t('invoices.document.net')} amount={invoice.net} />
        <TotalRow
          label={t('invoices.document.vat', {
            rate: format.percent(invoice.vatRate),
          })}
          amount={invoice.vat}
        />
        <TotalRow
          label={t('invoices.document.withheld', {
            ratio: formatWithholding(invoice.withholdingNum),
          })}
          amount={invoice.withheld}
        />
        {invoice.stopaj > 0 && (
          <TotalRow
            label={t('invoices.document.stopaj', {
              rate: format.percent(invoice.stopajRate),
            })}
            amount={invoice.stopaj}
          />
        )}
        <TotalRow
          label={t('invoices.document.totalWithVat')}
          amount={getTotalWithVat(invoice)}
        />
        <TotalRow
          isPayable
          label={t('invoices.document.payable')}
          amount={invoice.payable}
        />
      </Column>
      <Column gap="xs" style={[styles.notes, {backgroundColor: colors.well}]}>
        <DocumentText weight="semiBold">
          {t('invoices.document.amountInWords', {
            words: spellAmount(invoice.payable, i18n.language),
          })}
        </DocumentText>
        {seller.iban && (
          <DocumentText>{`${t('fields.iban')}: ${formatIban(seller.iban)}`}</DocumentText>
        )}
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  totals: {width: '58%', alignSelf: 'flex-end'},
  total: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  notes: {padding: spacing.md, borderRadius: radii.input},
});

export default InvoiceSummary;
