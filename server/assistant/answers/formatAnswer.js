// Words the answer to a report. Pure: it takes figures and returns text.
import {getRecordName} from '@yolkasa/books/figures/directory';
import {getPeriod} from '@yolkasa/books/days';
import {getPayable, getReceivable} from '@yolkasa/books/figures/dashboard';
import {sumAmounts} from '@yolkasa/books/money';
import {describePeriod} from './describePeriod.js';
import {ENGLISH_ANSWERS} from './englishAnswers.js';
import {TURKISH_ANSWERS} from './turkishAnswers.js';

const ANSWERS = {en: ENGLISH_ANSWERS, tr: TURKISH_ANSWERS};
const MAX_NAMED_PARTIES = 3;

/** A question that names no period is about the current month, like the dashboard. */
export const getReportRange = ({from, to}, today) =>
  from ? {from, to} : getPeriod('month', today);

function summarizeParties(partyBalances, getAmount) {
  const parties = partyBalances
    .map(row => ({
      name: getRecordName(row.party),
      amount: getAmount(row),
    }))
    .filter(({amount}) => amount > 0)
    .sort((first, second) => second.amount - first.amount);
  return {
    total: sumAmounts(parties),
    largest: parties.slice(0, MAX_NAMED_PARTIES),
  };
}

function summarizeDrivers({partyBalances}, {payload}) {
  const rows = partyBalances.filter(({partyType}) => partyType === 'driver');
  return {
    ...summarizeParties(rows, getPayable),
    balance: rows.find(({party}) => party.id === payload.driverId)?.balance,
  };
}

function summarizeVehicles({vehicleProfits}, {payload, vehicles}) {
  const ranking = vehicleProfits
    .filter(
      row =>
        (!payload.vehicleId || row.vehicleId === payload.vehicleId) &&
        (row.freight !== 0 || row.profit !== 0),
    )
    .map(({vehicleId, freight, profit}) => ({
      plate: vehicles.find(({id}) => id === vehicleId).plate,
      freight,
      costs: freight - profit,
      profit,
    }))
    .sort((first, second) => second.profit - first.profit);
  return {ranking};
}

const SUMMARIZERS = {
  receivables: ({partyBalances}) =>
    summarizeParties(partyBalances, getReceivable),
  payables: ({partyBalances}) => summarizeParties(partyBalances, getPayable),
  driverBalance: summarizeDrivers,
  vehicleProfit: summarizeVehicles,
};

/**
 * `figures` depends on `payload.metric`:
 *   income, expense, fuel, collections     {total}
 *   net                                    {income, expense, net}
 *   cash                                   {balance}, and {cashIn, cashOut} if the payload has a period
 *   receivables, payables, driverBalance   {partyBalances: [{partyType, party, balance}]}
 *   customerBalance                        {balance, overdue}, or {} if the payload has no customerId
 *   vehicleProfit                          {vehicleProfits: [{vehicleId, freight, profit}]}
 */
export function formatAnswer({
  payload,
  figures,
  language,
  today,
  customers,
  drivers,
  vehicles,
}) {
  const {metric, customerId, driverId, vehicleId} = payload;
  return ANSWERS[language][metric]({
    ...figures,
    ...SUMMARIZERS[metric]?.(figures, {payload, vehicles}),
    period: describePeriod(getReportRange(payload, today), today, language),
    customer: customers.find(({id}) => id === customerId)?.title,
    driver: drivers.find(({id}) => id === driverId)?.name,
    plate: vehicles.find(({id}) => id === vehicleId)?.plate,
  });
}
