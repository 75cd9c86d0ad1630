import {useNavigation} from '@react-navigation/native';
import {hasOpeningCash} from '@yolkasa/books/figures/openingCash';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components';
import useBooks from '~hooks/useBooks';

const NegativeCashNotice = ({onAddOpeningCash}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return hasOpeningCash(useBooks()) ? (
    <Notice
      tone="warning"
      message={t('cash.belowZero')}
      actionLabel={t('cash.count.title')}
      onAction={() => navigation.navigate('CashCount')}
    />
  ) : (
    <Notice
      tone="warning"
      message={t('cash.openingMissing')}
      actionLabel={t('cash.addOpening')}
      onAction={onAddOpeningCash}
    />
  );
};

export default NegativeCashNotice;
