export {assistantGradient} from './colors';
export {radii, shadows, sizes, spacing} from './metrics';
export {ThemeProvider, useTheme} from './ThemeContext';
export {fonts, MAX_FONT_SCALE, typography} from './typography';
