// Number formatting from integers, identical on Hermes, in browsers and on the server.
import {assertInteger} from './money.js';

export const LANGUAGES = ['tr', 'en'];

export const SEPARATORS = {
  tr: {group: '.', decimal: ','},
  en: {group: ',', decimal: '.'},
};

const MINUS_SIGN = '−';

const groupDigits = (digits, language) =>
  digits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);

/** Splits an amount into "−₺1,234" and ".50", so that a screen can set the kuruş smaller. */
export function formatMoneyParts(amount, language, {signed = false} = {}) {
  const digits = String(Math.abs(assertInteger(amount))).padStart(3, '0');
  const positiveSign = signed && amount > 0 ? '+' : '';
  return {
    lira: `${amount < 0 ? MINUS_SIGN : positiveSign}₺${groupDigits(digits.slice(0, -2), language)}`,
    kurus: SEPARATORS[language].decimal + digits.slice(-2),
  };
}

export function formatMoney(amount, language, options) {
  const {lira, kurus} = formatMoneyParts(amount, language, options);
  return lira + kurus;
}

export function formatNumber(
  value,
  language,
  {minDecimals = 0, maxDecimals = 3} = {},
) {
  const [whole, fraction = ''] = Math.abs(value)
    .toFixed(maxDecimals)
    .split('.');
  const decimals = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  const sign = value < 0 ? MINUS_SIGN : '';
  return (
    sign +
    groupDigits(whole, language) +
    (decimals && SEPARATORS[language].decimal + decimals)
  );
}

export const formatWithholding = numerator => `${numerator}/10`;
