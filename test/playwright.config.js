import {defineConfig} from '@playwright/test';
import {findChromium} from '../dev/findChromium.js';

const LOCALES = {en: 'en-GB', tr: 'tr-TR'};
const VIEWPORTS = {
  320: {width: 320, height: 640},
  390: {width: 390, height: 844},
};

const ALL_VARIANTS = ['en', 'tr'].flatMap(language =>
  ['light', 'dark'].flatMap(colorScheme =>
    [320, 390].map(width => ({language, colorScheme, width})),
  ),
);

// `npm test` audits two opposite variants, and empty and extreme books only in the narrow one.
// `npm run screenshots` captures all eight.
const TESTED_VARIANTS = [
  {
    language: 'en',
    colorScheme: 'light',
    width: 390,
    grepInvert: /extreme|new business/,
  },
  {language: 'tr', colorScheme: 'dark', width: 320},
];

const createScreensProject = ({language, colorScheme, width, grepInvert}) => ({
  grepInvert,
  name: `screens-${language}-${colorScheme}-${width}`,
  testDir: 'e2e/screens',
  use: {locale: LOCALES[language], colorScheme, viewport: VIEWPORTS[width]},
});

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../output/test-results',
  globalSetup: './e2e/support/startServers.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.TEST_WORKERS ? Number(process.env.TEST_WORKERS) : '100%',
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Hinting widens text, and phones do not hint.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    {
      name: 'behaviour',
      testIgnore: 'screens/**',
      use: {locale: LOCALES.en, viewport: VIEWPORTS[390]},
    },
    ...(process.env.SAVE_SCREENSHOTS ? ALL_VARIANTS : TESTED_VARIANTS).map(
      createScreensProject,
    ),
  ],
});
