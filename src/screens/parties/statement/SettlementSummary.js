// The box on a shared settlement that leads from the month's opening balance to its closing one.
import {summarizeMovements} from '@yolkasa/books/figures/settlement';
import {getBalanceSide} from '@yolkasa/books/figures/statement';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Divider, DocumentText, Row} from '~components';
import useFormat from '~hooks/useFormat';
import {radii, spacing, useTheme} from '~theme';

const SettlementSummary = ({activity: {opening, closing, rows}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useTheme();

  const renderLine = (label, amount, textProps) => (
    <Row key={label} justify="space-between">
      <DocumentText {...textProps}>{label}</DocumentText>
      <DocumentText style={styles.amount} {...textProps}>
        {format.money(amount)}
      </DocumentText>
    </Row>
  );

  return (
    <Column
      fill
      gap="xs"
      style={[styles.box, {backgroundColor: colors.well}]}
      testID="settlement-summary">
      {renderLine(t('documents.broughtForward'), opening)}
      {summarizeMovements(rows).map(({kind, amount}) =>
        renderLine(t(`parties.movements.${kind}`), amount),
      )}
      <Divider />
      {renderLine(
        t(`parties.settlement.${getBalanceSide('driver', closing)}`),
        Math.abs(closing),
        {
          size: 15,
          weight: 'semiBold',
        },
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  box: {padding: spacing.md, borderRadius: radii.input},
  amount: {flexShrink: 0},
});

export default SettlementSummary;
