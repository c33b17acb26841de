import type { Phrases } from './phrases';

export const device = {
  keystoreFailed: { en: "Your sign-in couldn't be read", tr: 'Giriş bilginiz okunamadı' },
  keystoreFailedHelp: {
    en: 'Your ticks and clock times are safe. Try again, or restart the device.',
    tr: 'İşaretlediğiniz görevler ve mesai kayıtlarınız güvende. Tekrar deneyin ya da cihazı yeniden başlatın.',
  },
  signInAgain: { en: 'Sign in again', tr: 'Yeniden giriş yap' },
  couldNotSetAlerts: {
    en: "Reminders couldn't be set on this phone. Tıkır tries again each time you open it.",
    tr: 'Hatırlatmalar bu telefonda kurulamadı. Tıkır her açılışta yeniden dener.',
  },
  battery: { en: 'Battery setting', tr: 'Pil ayarı' },
  batteryHelp: {
    en: 'Saving battery can silence reminders. Tap Battery there, and choose Unrestricted.',
    tr: 'Pil tasarrufu hatırlatmaları susturabilir. Açılan sayfada Pil bölümünden Kısıtlamasız seçin.',
  },
  noServer: { en: 'This app has no server address', tr: 'Bu uygulamanın sunucu adresi yok' },
  noServerHelp: {
    en: 'Tell whoever gave it to you. It must be built again, with EXPO_PUBLIC_SERVER_URL set to an https:// address.',
    tr: 'Uygulamayı size veren kişiye haber verin. EXPO_PUBLIC_SERVER_URL ayarına https:// ile başlayan bir adres yazılıp yeniden derlenmesi gerekiyor.',
  },
  errorCode: { en: 'Error code: %{code}', tr: 'Hata kodu: %{code}' },
  privacyPolicy: { en: 'Privacy policy', tr: 'Gizlilik politikası' },
} satisfies Phrases;
