export default {
  new: 'Maaş ekle',
  edit: 'Maaşı düzenle',
  save: 'Maaşı kaydet',
  saved: 'Maaş kaydedildi',
  month: 'Ay',
  newHint:
    'Bu tutar şoförün alacağına yazılır. Parayı verdiğinizde “Ödeme yap” ile işleyin.',
  editHint: 'Yalnızca bu ayın kaydı değişir. Şoförün aylık maaşı aynı kalır.',
  deleteTitle: 'Maaş silinsin mi?',
  deleteMessage:
    '{{amount}} giderlerden ve şoförün hesabından çıkar. Yeniden yazılmaz.',
  monthlyHint: 'Her ayın ilk günü kendiliğinden yazılır.',
  raiseHint: 'Değişiklik, yazılmış ayları etkilemez.',
  nextPosting: 'Sıradaki maaş {{date}} günü yazılır.',
  next: '{{amount}} · sıradaki {{date}}',
  notAutomatic: 'Otomatik maaş yok',
  postedOnSave_one:
    'Kaydedince {{month}} maaşı olarak {{amount}} hemen yazılır.',
  postedOnSave_other:
    'Kaydedince {{month}} ayından başlayarak {{count}} aylık maaş, toplam {{amount}} hemen yazılır.',
};
