export default {
  new: 'Yeni çek',
  add: 'Çek ekle',
  due: 'Vade {{date}}',
  heldCount_one: 'Portföyde {{count}} çek',
  heldCount_other: 'Portföyde {{count}} çek',
  statuses: {
    held: 'Portföyde',
    cleared: 'Ödendi',
    bounced: 'Karşılıksız',
  },
  totals: {
    held: 'Portföydeki çekler',
    cleared: 'Ödenen çekler',
    bounced: 'Karşılıksız çekler',
  },
  marked: {
    held: 'Çek yeniden portföyde',
    cleared: 'Çek ödendi',
    bounced: 'Çek karşılıksız yazıldı',
  },
  settledOn: {
    cleared: 'Ödendiği tarih',
    bounced: 'Karşılıksız çıktığı tarih',
  },
  emptyTitles: {
    held: 'Portföyde çek yok',
    cleared: 'Ödenen çek yok',
    bounced: 'Karşılıksız çek yok',
  },
  emptyMessage:
    'Çekle tahsilat yapın; vadesi gelince buradan ödendi ya da karşılıksız olarak işaretleyin.',
  bounceTitle: 'Çek karşılıksız mı çıktı?',
  bounceMessage:
    '{{amount}}, {{name}} hesabına vadesi gelmiş borç olarak geri yazılır.',
  confirmBounce: 'Karşılıksız yaz',
};
