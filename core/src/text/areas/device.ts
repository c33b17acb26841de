import type { Phrases } from '../phrases';

export const device = {
  keystoreFailed: { en: "Your sign-in couldn't be read", tr: 'Giriş bilginiz okunamadı' },
  keystoreFailedHelp: {
    en: 'Your ticks and clock times are safe. Try again, or restart the device.',
    tr: 'İşaretlediğiniz görevler ve mesai kayıtlarınız güvende. Tekrar deneyin ya da cihazı yeniden başlatın.',
  },
  signInAgain: { en: 'Sign in again', tr: 'Yeniden giriş yap' },
} satisfies Phrases;
