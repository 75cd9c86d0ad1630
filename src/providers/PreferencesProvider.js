// Applies the user's language and theme.
import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import usePreferences from '~hooks/usePreferences';
import {ThemeProvider} from '~theme';
import {createTranslator} from '~translations';

const PreferencesProvider = ({children}) => {
  const {language, theme} = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const translator = useMemo(() => createTranslator(language), [language]);

  return (
    <I18nextProvider i18n={translator}>
      <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
};

export default PreferencesProvider;
