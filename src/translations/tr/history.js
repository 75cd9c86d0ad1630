export default {
  recentChanges: 'Son değişiklikler',
  recentChangesHint: 'Kim ne ekledi, değiştirdi, sildi',
  actions: {
    create: '{{type}} eklendi',
    create_business: 'İşletme kuruldu',
    create_invoices: 'Fatura kesildi',
    update: '{{type}} düzenlendi',
    update_business: 'Ayarlar değiştirildi',
    delete: '{{type}} silindi',
    complete: 'Sefer tamamlandı',
    cancel: 'Sefer iptal edildi',
    reopen: 'Sefer yeniden açıldı',
    void: 'Fatura iptal edildi',
    accrueSalaries: 'Maaş işlendi',
  },
  fieldEdit: '{{label}}: önce {{oldText}}, şimdi {{newText}}',
  automatic: 'Otomatik',
  deletedAccount: 'Silinmiş bir hesap',
  unsentTitle: 'Henüz gönderilmedi',
  unsentMessage:
    'Bu kayıt şimdilik yalnızca bu telefonda. Geçmişi, gönderildikten sonra görünür.',
};
