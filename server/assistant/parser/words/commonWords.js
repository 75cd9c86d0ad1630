// Words that are not, by themselves, the name of a location, a party or a plate.
import {splitWords} from './phrases.js';
import {findSegmentation} from './suffixes.js';

const FUNCTION_WORDS = new Set(
  splitWords(`
  a an the and or but so to from for of in on at by with via per as is are was were be been it its this that
  these there here then than i we us our my me you your he she they them their him his her im ive weve lets
  theres heres thats
  ok okay please hey hi hello yes no not um uh er well just also now again back up down out off over into
  all new another one add log record enter put create book save note make do did does has have had can will
  go goes went gone take takes took drive drives drove run runs ran get got bring brought carry haul deliver
  pick drop send sent pay paid give gave collect leave leaves left move unload sorry actually wait mean how
  what who which much total plus minus x try usd eur gbp percent vat empty full about around only last next
  bir bu su o ve ile icin de da ya ki mi mu ne kac ama hem yok var evet hayir tamam pardon degil sey yani iste
  hani ha he ee eee hadi bak lutfen yeni yine gene daha sonra once simdi hemen az cok ben biz bana bize benden
  bizden bizim sana senden size sizden ona ondan onlara onlardan buna bundan suna sundan oraya oradan ordan
  buraya buradan burdan nereye nereden neden zaten birden yeniden yuzden yuzunden erkenden onceden sonradan
  simdiden toptan pesinen gercekten cidden sadece bile diye gore boyle soyle oyle acaba galiba valla vallahi
  merhaba selam acele ekle yaz gir kaydet isle ac olustur yazsana eklesene girsene uzere arti kdv dahil haric
  net brut bos dolu komple toplam gecen gelecek aslinda ayrica anca ise beri kadar giden gelen
`),
);

const COMMON_NOUNS = new Set(
  splitWords(`
  trip load job freight price rate cargo delivery shipment driver customer client truck lorry vehicle plate
  trailer ton tonne kilo kg lira tl kurus money payment collection invoice account morning evening night
  noon day week month year time number weight gross tare fuel diesel toll way route return pickup
  cash bank office till rest balance debt
  sefer yuk mal is navlun fiyat ucret tonaj kantar dara sofor musteri arac araba kamyon tir dorse cekici plaka
  para odeme tahsilat fatura hesap hesab borc bakiye kasa banka sabah aksam gece ogle oglen gun hafta ay yil
  saat mazot yakit yol donus gidis cikis varis yukleme bosaltma teslim abi usta bey kaptan adam firma taraf
  uzeri ustu basi tane palet tasima nakliye anlasma
`),
);

export const isCommonWord = token =>
  FUNCTION_WORDS.has(token.text) ||
  Boolean(findSegmentation(token, COMMON_NOUNS));
