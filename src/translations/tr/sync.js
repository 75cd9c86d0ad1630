export default {
  status: {
    synced: 'Eşitlendi',
    sending: 'Gönderiliyor',
    offline: 'Çevrimdışı',
    needsAttention: 'İlgilenmeniz gerekiyor',
  },
  downloading: 'Defterleriniz indiriliyor',
  storageUnreadable: 'Telefonun belleği okunamadı. Hiçbir kayıt kaybolmadı.',
};
