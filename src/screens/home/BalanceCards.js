import {useTranslation} from 'react-i18next';
import {
  Card,
  Column,
  IconBadge,
  MoneyFigure,
  RECORD_ICONS,
  Row,
  Text,
} from '~components';

const BalanceCards = ({dashboard}) => {
  const {t} = useTranslation();
  return (
    <>
      <Row gap="md">
        {['receivables', 'payables'].map(name => (
          <Column fill key={name}>
            <Card gap="xs">
              <Text variant="label" color="muted">
                {t(`home.${name}`)}
              </Text>
              <MoneyFigure
                variant="subtitle"
                amount={dashboard[name]}
                testID={`home-${name}`}
              />
            </Card>
          </Column>
        ))}
      </Row>
      <Card>
        <Row gap="md">
          <IconBadge icon={RECORD_ICONS['cash-entries']} />
          <Text variant="medium">{t('home.cashBalance')}</Text>
          <Column fill>
            <MoneyFigure
              variant="subtitle"
              align="right"
              amount={dashboard.cash}
              testID="home-cash"
            />
          </Column>
        </Row>
      </Card>
    </>
  );
};

export default BalanceCards;
