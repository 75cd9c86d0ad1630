import {createContext, useContext} from 'react';
import {palettes} from './colors';

const THEMES = {
  light: {scheme: 'light', colors: palettes.light},
  dark: {scheme: 'dark', colors: palettes.dark},
};

const ThemeContext = createContext(THEMES.light);

export const ThemeProvider = ({scheme, children}) => (
  <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>
);

export const useTheme = () => useContext(ThemeContext);
