import type { BusinessType } from './types';

export const cafe: BusinessType = {
  id: 'cafe',
  name: { en: 'Café', tr: 'Kafe' },
  lists: [
    {
      id: 'cafe-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Warm up the espresso machine', tr: 'Espresso makinesini ısıt' },
          frequency: 'daily',
        },
        {
          title: { en: 'Fill the boiler and brew the tea', tr: 'Kazanı doldur, çayı demle' },
          frequency: 'daily',
        },
        {
          title: { en: 'Note the milk fridge temperature', tr: 'Süt dolabının sıcaklığını yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 0, max: 5 },
        },
        {
          title: {
            en: 'Set the grinder and taste a shot',
            tr: 'Değirmeni ayarla, ilk kahveyi tat',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the dates on milk and cakes', tr: 'Süt ve pastaların tarihine bak' },
          frequency: 'daily',
        },
        { title: { en: 'Fill the cake display', tr: 'Pasta vitrinini diz' }, frequency: 'daily' },
        {
          title: { en: 'Set out the tables and chairs', tr: 'Masa ve sandalyeleri yerleştir' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the opening cash', tr: 'Kasadaki açılış parasını say' },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
    {
      id: 'cafe-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Backflush the espresso machine', tr: 'Makineyi kör filtreyle yıka' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Wash the milk jugs and steam wand',
            tr: 'Süt potlarını ve buhar çubuğunu yıka',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Switch off and empty the tea boiler', tr: 'Çay kazanını kapat ve boşalt' },
          frequency: 'daily',
        },
        {
          title: { en: 'Note what was thrown away', tr: 'Günün zayisini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Wipe the tables and mop the floor', tr: 'Masaları sil, yerleri paspasla' },
          frequency: 'daily',
        },
        { title: { en: 'Take out the rubbish', tr: 'Çöpleri çıkar' }, frequency: 'daily' },
        {
          title: { en: 'Cash up and note the total', tr: 'Z raporunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Set the alarm and lock up', tr: 'Alarmı kur, kapıyı kilitle' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'cafe-upkeep',
      name: { en: 'Cleaning and stock', tr: 'Temizlik ve stok' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Order coffee, tea and milk', tr: 'Kahve, çay ve süt siparişini ver' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Clean inside the grinder', tr: 'Değirmenin içini temizle' },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: { en: 'Empty and wipe the fridges', tr: 'Dolapları boşaltıp sil' },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: { en: 'Count the takeaway cups and lids', tr: 'Karton bardak ve kapakları say' },
          frequency: 'weekly',
          weekday: 4,
          noteRequired: true,
        },
        {
          title: { en: 'Descale the tea boiler', tr: 'Çay kazanının kirecini temizle' },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Clean the ice machine', tr: 'Buz makinesini temizle' },
          frequency: 'monthly',
          monthDay: 10,
        },
        {
          title: { en: 'Check the water filter', tr: 'Su arıtma filtresini kontrol et' },
          frequency: 'monthly',
          monthDay: 15,
        },
      ],
    },
  ],
};
