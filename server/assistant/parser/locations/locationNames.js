// Locations besides the provinces. A district that is also an ordinary word or a first name (Araç, Of, Çay,
// Kiraz, Selim) is left out: it is recognized by its case ending, like any unlisted location.
import {splitWords} from '../words/phrases.js';

const COLLOQUIAL_NAMES =
  'Afyon Antep Urfa Maraş İzmit Adapazarı Antakya İçel Dersim';

const FREIGHT_HUBS = `
  Ambarlı Haydarpaşa Hadımköy İkitelli Halkalı Dudullu Samandıra Kıraç Şekerpınar Yarımca Hereke Alsancak
  Işıkkent Pınarbaşı Çandarlı Nemrut Ostim İvedik Temelli Taşucu Yenice Misis Güllük Kapıkule Hamzabeyli Habur
  Gürbulak Sarp Cilvegözü Öncüpınar Dilucu Kapıköy Filyos Yenifoça Alaçatı Turgutreis Yalıkavak Belek
`;

const DISTRICTS = `
  Ceyhan Kozan İmamoğlu Karataş Pozantı Seyhan Yumurtalık Yüreğir Sarıçam Karaisalı Besni Kahta Gölbaşı Bolvadin
  Dinar Emirdağ İscehisar Sandıklı Sinanpaşa Şuhut Dazkırı Doğubayazıt Patnos Eleşkirt Merzifon Suluova Taşova
  Akyurt Beypazarı Çubuk Elmadağ Etimesgut Haymana Kahramankazan Kızılcahamam Mamak Nallıhan Polatlı Sincan
  Şereflikoçhisar Yenimahalle Çankaya Alanya Demre Elmalı Finike Gazipaşa Korkuteli Kumluca Manavgat Serik Akseki
  Hopa Arhavi Borçka Murgul Yusufeli Çine Didim Germencik İncirliova Kuşadası Nazilli Söke Bozdoğan Kuyucak Ayvalık
  Bandırma Bigadiç Burhaniye Dursunbey Edremit Erdek Gönen Susurluk Sındırgı Manyas Bozüyük Osmaneli Söğüt Tatvan
  Ahlat Gerede Mengen Mudurnu Göynük Bucak Gölhisar Yeşilova Gemlik Gürsu İnegöl İznik Karacabey Kestel Mudanya
  Mustafakemalpaşa Orhaneli Orhangazi Osmangazi Yenişehir Ayvacık Bayramiç Biga Eceabat Ezine Gelibolu Lapseki
  Çerkeş Ilgaz Alaca İskilip Osmancık Sungurlu Acıpayam Buldan Çardak Çivril Honaz Pamukkale Sarayköy Tavas Bismil
  Ergani Silvan Çermik İpsala Keşan Uzunköprü Havsa Enez Kovancılar Karakoçan Keban Tercan Refahiye İliç Aşkale
  Horasan Oltu Pasinler İspir Çifteler Sivrihisar Seyitgazi İslahiye Nizip Nurdağı Oğuzeli Karkamış Bulancak Espiye
  Görele Tirebolu Şebinkarahisar Kelkit Torul Yüksekova Şemdinli Dörtyol Erzin İskenderun Kırıkhan Payas Reyhanlı
  Samandağ Arsuz Belen Eğirdir Yalvaç Keçiborlu Anamur Erdemli Silifke Tarsus Gülnar Bozyazı Arnavutköy Ataşehir
  Avcılar Bağcılar Bakırköy Başakşehir Bayrampaşa Beykoz Beylikdüzü Büyükçekmece Çatalca Çekmeköy Esenler Esenyurt
  Güngören Kadıköy Kağıthane Küçükçekmece Maltepe Pendik Sancaktepe Sarıyer Silivri Sultanbeyli Şile Tuzla Ümraniye
  Üsküdar Zeytinburnu Aliağa Bayındır Bergama Bornova Buca Çeşme Çiğli Dikili Foça Gaziemir Karşıyaka Kemalpaşa
  Kınık Menemen Ödemiş Seferihisar Torbalı Urla Sarıkamış Kağızman İnebolu Taşköprü Tosya Cide Bünyan Develi İncesu
  Yahyalı Melikgazi Kocasinan Babaeski Lüleburgaz Pınarhisar Kaman Mucur Başiskele Çayırova Darıca Derince Dilovası
  Gebze Gölcük Kandıra Karamürsel Kartepe Körfez Akşehir Beyşehir Cihanbeyli Çumra Ereğli Ilgın Karapınar Kulu
  Seydişehir Kadınhanı Sarayönü Yunak Emet Gediz Simav Tavşanlı Darende Doğanşehir Hekimhan Akçadağ Akhisar Alaşehir
  Gördes Kırkağaç Kula Salihli Sarıgöl Saruhanlı Soma Turgutlu Afşin Elbistan Göksun Pazarcık Türkoğlu Kızıltepe
  Midyat Nusaybin Mazıdağı Derik Bodrum Dalaman Datça Fethiye Köyceğiz Marmaris Milas Ortaca Yatağan Kavaklıdere
  Bulanık Malazgirt Varto Avanos Derinkuyu Ürgüp Gülşehir Kozaklı Ulukışla Fatsa Ünye Ardeşen Çayeli Akyazı Arifiye
  Geyve Hendek Karasu Pamukova Sapanca Ferizli Bafra Havza Tekkeköy Terme Vezirköprü Ladik Kurtalan Boyabat Gerze
  Ayancık Divriği Gemerek Kangal Suşehri Şarkışla Yıldızeli Zara Çerkezköy Çorlu Ergene Hayrabolu Kapaklı Malkara
  Marmaraereğlisi Muratlı Şarköy Erbaa Niksar Turhal Zile Akçaabat Araklı Arsin Sürmene Vakfıkebir Yomra Maçka
  Akçakale Birecik Ceylanpınar Harran Siverek Suruç Viranşehir Hilvan Banaz Eşme Erciş Başkale Gevaş Akdağmadeni
  Boğazlıyan Sorgun Yerköy Alaplı Çaycuma Devrek Eskil Ortaköy Ermenek Yahşihan Kozluk Cizre Silopi İdil Amasra Göle
  Posof Altınova Çiftlikköy Çınarcık Safranbolu Eskipazar Kadirli Düziçi Toprakkale Akçakoca Kaynaşlı
`;

export const LOCATION_NAMES = [
  COLLOQUIAL_NAMES,
  FREIGHT_HUBS,
  DISTRICTS,
].flatMap(splitWords);
