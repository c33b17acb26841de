import type { BusinessType } from './types';

export const clothesShop: BusinessType = {
  id: 'clothes-shop',
  name: { en: 'Clothes shop', tr: 'Giyim mağazası' },
  lists: [
    {
      id: 'clothes-shop-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Turn on the lights and music', tr: 'Işıkları ve müziği aç' },
          frequency: 'daily',
        },
        {
          title: { en: 'Clean the mirrors and shop window', tr: 'Aynaları ve vitrin camını sil' },
          frequency: 'daily',
        },
        {
          title: { en: 'Put the rails in size order', tr: 'Askıları beden sırasına diz' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Fetch missing sizes from the stockroom',
            tr: 'Eksik bedenleri depodan çıkar',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Test the security gates', tr: 'Kapıdaki ürün alarmını dene' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the opening cash', tr: 'Kasadaki açılış parasını say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Share today’s sales target', tr: 'Günün satış hedefini ekibe söyle' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'clothes-shop-displays',
      name: { en: 'Displays and stock', tr: 'Vitrin ve stok' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Price and tag new arrivals', tr: 'Yeni ürünlere etiket ve alarm tak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Steam creased clothes', tr: 'Kırışan ürünleri ütüle' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Call customers whose alterations are in',
            tr: 'Tadilatı biten müşterileri ara',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'List the best sellers running low', tr: 'Çok satanlardan azalanları yaz' },
          frequency: 'weekly',
          weekday: 1,
          noteRequired: true,
        },
        {
          title: { en: 'Tidy the stockroom', tr: 'Depoyu düzenle' },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: { en: 'Change the mannequins’ outfits', tr: 'Mankenlerin kombinini değiştir' },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: { en: 'Check the sale labels', tr: 'İndirim etiketlerini kontrol et' },
          frequency: 'weekly',
          weekday: 5,
        },
        {
          title: { en: 'Send back faulty items', tr: 'Defolu ürünleri iadeye gönder' },
          frequency: 'monthly',
          monthDay: 25,
        },
      ],
    },
    {
      id: 'clothes-shop-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Clear the fitting rooms', tr: 'Kabinlerde kalan ürünleri topla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Refold the display tables', tr: 'Masalardaki ürünleri katla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Record returns and exchanges', tr: 'İade ve değişimleri kaydet' },
          frequency: 'daily',
        },
        { title: { en: 'Vacuum the shop floor', tr: 'Mağazayı süpür' }, frequency: 'daily' },
        {
          title: { en: 'Cash up and note the total', tr: 'Z raporunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        { title: { en: 'Unplug the steamer', tr: 'Ütünün fişini çek' }, frequency: 'daily' },
        {
          title: { en: 'Set the alarm and lock up', tr: 'Alarmı kur, kapıyı kilitle' },
          frequency: 'daily',
        },
      ],
    },
  ],
};
