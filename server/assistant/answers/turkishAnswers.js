// Names and plates take no case ending here, because the right ending depends on how they are pronounced.
import {formatMoney} from '@yolkasa/books/format';

const formatLira = amount => formatMoney(amount, 'tr');
const formatResult = amount =>
  `${formatLira(Math.abs(amount))} ${amount < 0 ? 'zarar' : 'kâr'}`;
const formatParties = parties =>
  parties.map(({name, amount}) => `${name} (${formatLira(amount)})`).join(', ');

export const TURKISH_ANSWERS = {
  income: ({period, customer, plate, total}) =>
    `${period}${plate ? ` ${plate} plakalı araçla` : ''}${customer ? ` ${customer} işlerinden` : ''} geliriniz ${formatLira(total)}.`,

  expense: ({period, plate, total}) =>
    `${period} ${plate ? `${plate} plakalı aracın gideri` : 'gideriniz'} ${formatLira(total)}.`,

  fuel: ({period, plate, total}) =>
    `${period} ${plate ? `${plate} plakalı aracın yakıtına` : 'yakıta'} ${formatLira(total)} harcadınız.`,

  collections: ({period, customer, total}) =>
    customer
      ? `${period} ${customer} size ${formatLira(total)} ödedi.`
      : `${period} tüm müşterilerden ${formatLira(total)} tahsil ettiniz.`,

  net: ({period, income, expense, net}) =>
    `${period} ${formatResult(net)} ettiniz: gelir ${formatLira(income)}, gider ${formatLira(expense)}.`,

  cash: ({period, balance, cashIn, cashOut}) =>
    cashIn === undefined
      ? `Kasada ${formatLira(balance)} var.`
      : `${period} kasaya ${formatLira(cashIn)} girdi, kasadan ${formatLira(cashOut)} çıktı. Kalan: ${formatLira(balance)}.`,

  receivables: ({total, largest}) =>
    total === 0
      ? 'Şu an müşterilerden alacağınız yok.'
      : `Şu an toplam alacağınız ${formatLira(total)}. En yüksek: ${formatParties(largest)}.`,

  payables: ({total, largest}) =>
    total === 0
      ? 'Şu an kimseye borcunuz yok.'
      : `Şu an toplam borcunuz ${formatLira(total)}. En yüksek: ${formatParties(largest)}.`,

  customerBalance({customer, balance, overdue}) {
    if (!customer) {
      return 'Hangi müşteriyi sorduğunuzu anlayamadım. Tam adıyla tekrar sorun.';
    }
    if (balance === 0) {
      return `${customer} şu an size borçlu değil.`;
    }
    if (balance < 0) {
      return `${customer} şu an sizden ${formatLira(-balance)} alacaklı.`;
    }
    const overdueSentence =
      {0: 'Vadesi geçen borcu yok', [balance]: 'Tamamının vadesi geçti'}[
        overdue
      ] ?? `Vadesi geçen kısmı ${formatLira(overdue)}`;
    return `${customer} şu an size ${formatLira(balance)} borçlu. ${overdueSentence}.`;
  },

  driverBalance({driver, balance, total, largest}) {
    if (!driver) {
      return total === 0
        ? 'Şu an şoförlere borcunuz yok.'
        : `Şu an şoförlere borcunuz ${formatLira(total)}. En yüksek: ${formatParties(largest)}.`;
    }
    if (balance === 0) {
      return `${driver} ile alacak vereceğiniz yok.`;
    }
    return balance > 0
      ? `${driver} şu an sizden ${formatLira(balance)} alacaklı.`
      : `${driver} şu an size ${formatLira(-balance)} borçlu.`;
  },

  vehicleProfit({period, plate, ranking}) {
    if (ranking.length === 0) {
      return `${period} ${plate ? `${plate} plakalı aracın` : 'araçlarınızın'} tamamlanmış seferi ya da yakıt kaydı yok.`;
    }
    const [best] = ranking;
    const worst = ranking.at(-1);
    return ranking.length === 1
      ? `${period} ${best.plate} plakalı araç ${formatResult(best.profit)} etti: navlun ${formatLira(best.freight)}, yakıt ve sefer masrafı ${formatLira(best.costs)}.`
      : `${period} ilk sırada ${formatResult(best.profit)} ile ${best.plate}, son sırada ${formatResult(worst.profit)} ile ${worst.plate} var.`;
  },
};
