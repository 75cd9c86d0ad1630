import {useNavigation} from '@react-navigation/native';
import {getPeriod} from '@yolkasa/books/days';
import {useTranslation} from 'react-i18next';
import {
  BrandMark,
  HeaderFigure,
  HeaderStat,
  Row,
  ScreenHeader,
  Touchable,
} from '~components';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

/** `summary` comes from useHomeSummary. */
const HomeHeader = ({summary, actions}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title="Yolkasa"
      leading={<BrandMark size={28} />}
      actions={actions}>
      <Touchable onPress={() => navigation.navigate('Reports')}>
        <HeaderFigure
          label={joinDetails(t('home.netThisMonth'), format.month(summary.day))}
          amount={summary.net}
          testID="home-net"
        />
      </Touchable>
      <Row wrap gap="xxl">
        {['income', 'expense'].map(kind => (
          <HeaderStat
            key={kind}
            label={t(`common.${kind}`)}
            amount={summary[kind]}
            testID={`home-${kind}`}
            onPress={() =>
              navigation.navigate('PeriodEntries', {
                kind,
                ...getPeriod('month', summary.day),
              })
            }
          />
        ))}
      </Row>
    </ScreenHeader>
  );
};

export default HomeHeader;
