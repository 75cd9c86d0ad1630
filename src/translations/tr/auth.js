export default {
  tagline: 'Sefer, cari ve kasa tek yerde',
  signIn: 'Giriş yap',
  signUp: 'Kaydol',
  signOut: 'Çıkış yap',
  email: 'E-posta',
  password: 'Şifre',
  newUserPrompt: "Yolkasa'da yeni misiniz?",
  existingUserPrompt: 'Hesabınız var mı?',
  createAccount: 'Hesap oluştur',
  businessTitle: 'İşletmenizi kurun',
  businessName: 'İşletme adı',
  createBusiness: 'İşletmeyi oluştur',
};
