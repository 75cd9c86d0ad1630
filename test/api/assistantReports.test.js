import {formatMoney} from '@yolkasa/books/format';
import {createSampleFirm, VEHICLE_FIELDS} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const {send} = setUpTestServer();
let owner;
let newOwner;

beforeAll(async () => {
  owner = await signUpOwner(send);
  newOwner = await signUpOwner(send);
  const firm = await createSampleFirm(owner, TODAY);
  const idleVehicle = await owner.create('/vehicles', {
    ...VEHICLE_FIELDS,
    plate: '06 TR 789',
  });
  await firm.createCompletedTrip({freightPrice: 2_000_000});
  await firm.createTrip({freightPrice: 9_900_000});
  await firm.createFuelEntry({amount: 740_000});
  await firm.createFuelEntry({
    amount: 100_000,
    vehicleId: idleVehicle.id,
    paidCash: true,
  });
  await firm.createDebit({date: '2027-03-01', amount: 1_160_000});
  await firm.createDebit({date: '2027-04-30', amount: 300_000});
  await firm.createCollection({date: '2027-05-19', amount: 500_000});
  await firm.createCollection({
    amount: 70_000,
    method: 'cheque',
    chequeStatus: 'bounced',
  });
});

const fetchAnswer = async (text, language, client = owner) =>
  (await client.create('/assistant/turns', {text, language})).payload.answer;

test.each([
  ['income', 'income this month'],
  ['expense', 'expenses this month'],
  ['net', 'profit this month'],
  ['cash', 'how much cash do we have'],
  ['receivables', 'who owes us'],
  ['payables', 'what do we owe'],
])("gives the dashboard's %s", async (figure, text) => {
  const dashboard = await owner.read('/dashboard');
  const [firstAmount] = (await fetchAnswer(text, 'en')).match(/₺[\d,]+\.\d\d/);
  expect(firstAmount).toBe(formatMoney(dashboard[figure], 'en'));
});

test.each([
  [
    'en',
    'how much does Akin owe',
    'Akın Lojistik owes you ₺9,600.00 right now. ₺5,900.00 of it is overdue.',
  ],
  [
    'tr',
    "Akın'ın borcu ne kadar",
    'Akın Lojistik şu an size ₺9.600,00 borçlu. Vadesi geçen kısmı ₺5.900,00.',
  ],
  [
    'en',
    'how much does Yildiz owe',
    "I couldn't tell which customer you mean. Ask again with the full name.",
  ],
  ['en', 'what do we owe Hasan', 'You owe Hasan Kaya ₺1,500.00 right now.'],
  ['tr', "Hasan'ın alacağı ne", 'Hasan Kaya şu an sizden ₺1.500,00 alacaklı.'],
  ['en', 'fuel', 'This month, you spent ₺8,400.00 on fuel.'],
  [
    'tr',
    '789 bugün ne kadar mazot aldı',
    'Bugün 06 TR 789 plakalı aracın yakıtına ₺1.000,00 harcadınız.',
  ],
  ['en', 'income in March', 'In March 2027, your income came to ₺11,600.00.'],
  [
    'en',
    'income from Akin this year',
    'In 2027, your income from Akın Lojistik came to ₺34,600.00.',
  ],
  [
    'tr',
    'bu ay kâr ettik mi',
    'Bu ay ₺10.100,00 kâr ettiniz: gelir ₺20.000,00, gider ₺9.900,00.',
  ],
  [
    'tr',
    'dün kasada ne vardı',
    'Dün kasaya ₺5.000,00 girdi, kasadan ₺0,00 çıktı. Kalan: ₺5.000,00.',
  ],
  [
    'en',
    'which truck made the most',
    'This month, 35 ABC 123 did best with a profit of ₺12,600.00. 06 TR 789 came last with a loss of ₺1,000.00.',
  ],
  [
    'tr',
    '35 ABC 123 ne bıraktı',
    'Bu ay 35 ABC 123 plakalı araç ₺12.600,00 kâr etti: navlun ₺20.000,00, yakıt ve sefer masrafı ₺7.400,00.',
  ],
])('answers in %s: %s', async (language, text, expected) => {
  expect(await fetchAnswer(text, language)).toBe(expected);
});

test('does not count a bounced cheque as collected', async () => {
  expect(await fetchAnswer('collections this month', 'en')).toBe(
    'This month, you collected ₺5,000.00 from all customers.',
  );
});

test.each([
  ['who owes us', 'No customer owes you anything right now.'],
  ['what do we owe the drivers', 'You owe your drivers nothing right now.'],
  [
    'best truck',
    'This month, your vehicles had no completed trips and no fuel.',
  ],
  ['income', 'This month, your income came to ₺0.00.'],
])('answers "%s" for a business without records', async (text, expected) => {
  expect(await fetchAnswer(text, 'en', newOwner)).toBe(expected);
});
