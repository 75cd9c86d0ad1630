export default {
  new: 'Yeni araç',
  edit: 'Aracı düzenle',
  add: 'Araç ekle',
  save: 'Aracı kaydet',
  saved: 'Araç kaydedildi',
  deleteTitle: 'Araç silinsin mi?',
  emptyTitle: 'Henüz araç yok',
  emptyMessage:
    'Seferlerini ve yakıtını işlemek, ne kazandırdığını görmek için aracınızı ekleyin.',
  documents: 'Belgeler',
  startOdometerHint: 'Yakıt kayıtlarına bundan düşük kilometre girilemez.',
  types: {
    articulated: 'Tır',
    tractor: 'Çekici',
    lorry: 'Kamyon',
    eightWheeler: 'Kırkayak',
    van: 'Kamyonet',
  },
};
