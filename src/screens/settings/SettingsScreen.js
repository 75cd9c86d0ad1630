import {useTranslation} from 'react-i18next';
import {
  Card,
  FieldFrame,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeading,
  SegmentedControl,
} from '~components';
import useBooks from '~hooks/useBooks';
import usePreferences from '~hooks/usePreferences';
import AccountSection from './AccountSection';
import BusinessSection from './BusinessSection';
import LanguageControl from './LanguageControl';

const THEMES = ['system', 'light', 'dark'];

const SettingsScreen = () => {
  const {t} = useTranslation();
  const business = useBooks().get('business');
  const {theme, setPreferences} = usePreferences();

  return (
    <Screen>
      <ScreenHeader title={t('navigation.Settings')} subtitle={business.name} />
      <ScrollBody>
        <BusinessSection business={business} />
        <SectionHeading title={t('settings.thisPhone')} />
        <Card>
          <FieldFrame label={t('common.language')}>
            <LanguageControl />
          </FieldFrame>
          <FieldFrame label={t('settings.theme')}>
            <SegmentedControl
              label={t('settings.theme')}
              options={THEMES.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={theme}
              onChange={value => setPreferences({theme: value})}
            />
          </FieldFrame>
        </Card>
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
};

export default SettingsScreen;
