// Input limits, shared by the forms and the API.
export const MAX_AMOUNT = 99_999_999_999;
export const MAX_TONNAGE = 200;
export const MAX_LITRES = 5_000;
export const MAX_QUANTITY = 999_999_999;
export const MAX_ODOMETER = 9_999_999;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_COST_LINES = 50;
export const MAX_INVOICE_LINES = 500;
export const MAX_INVOICE_SEQUENCE = 999_999;
export const MAX_TERM_DAYS = 3_650;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MIN_DAY = '2000-01-01';
export const MAX_DAY = '2099-12-31';
