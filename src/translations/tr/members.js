export default {
  roles: {owner: 'İşletme sahibi', staff: 'Personel'},
  you: 'siz',
  joinedOn: 'katılım {{date}}',
  emptyTitle: 'İşi ofisle paylaşın',
  emptyMessage:
    'Personelinizi e-postayla davet edin. Aynı kayıtları kendi telefonundan görür.',
  staffRights:
    'Personel kayıtları görür; sefer, yakıt, fatura ve tahsilat girer. Fatura iptal edemez, üyeleri yönetemez, işletme ayarlarını değiştiremez.',
  invite: 'Üye davet et',
  inviteMessage:
    'Bu adrese {{days}} gün geçerli bir kod göndereceğiz. Davetli aynı adresle kaydolup kodu girer.',
  sendInvite: 'Davet gönder',
  inviteSent: 'Davet gönderildi',
  invites: 'Bekleyen davetler',
  inviteStatuses: {
    pending: 'Kodun son günü: {{date}}',
    expired: 'Kod artık geçerli değil',
  },
  resend: 'Tekrar gönder',
  withdraw: 'Geri çek',
  withdrawn: 'Davet geri çekildi',
  notWithdrawn: 'Davet geri çekilemedi',
  remove: 'Çıkar',
  removeLabel: 'Çıkar: {{email}}',
  removeTitle: 'Bu üye çıkarılsın mı?',
  removeMessage:
    '{{email}} erişimini hemen kaybeder. Girdiği kayıtlar kalır; telefonundan henüz gönderilmemiş olanlar size ulaşmaz.',
  removed: 'Üye çıkarıldı',
  notRemoved: 'Üye çıkarılamadı',
  ownerOnly: 'Yetkiniz yok',
  askOwner: 'Bir değişiklik gerekiyorsa işletme sahibine başvurun.',
};
