import type { BusinessType } from './types';

export const gym: BusinessType = {
  id: 'gym',
  name: { en: 'Gym', tr: 'Spor salonu' },
  lists: [
    {
      id: 'gym-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Turn on the lights, air and music',
            tr: 'Işıkları, havalandırmayı ve müziği aç',
          },
          frequency: 'daily',
        },
        { title: { en: 'Test the turnstile', tr: 'Turnike çalışıyor mu bak' }, frequency: 'daily' },
        {
          title: { en: 'Start up the cardio machines', tr: 'Kardiyo aletlerini çalıştır' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the showers have hot water', tr: 'Duşlarda sıcak su var mı bak' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Refill sanitiser and paper towels',
            tr: 'Dezenfektan ve kâğıt havluları tamamla',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Fill the drinks fridge', tr: 'İçecek dolabını doldur' },
          frequency: 'daily',
        },
        {
          title: { en: 'Put up today’s classes', tr: 'Günün ders programını as' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'gym-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Put the weights back on the racks', tr: 'Ağırlıkları yerine diz' },
          frequency: 'daily',
        },
        {
          title: { en: 'Wipe down the machines and mats', tr: 'Aletleri ve matları sil' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Clean the changing rooms and showers',
            tr: 'Soyunma odalarını ve duşları temizle',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the lockers for lost property', tr: 'Dolaplarda eşya kalmış mı bak' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check the sauna is empty and turn it off',
            tr: 'Saunanın boş olduğuna bakıp kapat',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Cash up and note the total', tr: 'Gün sonunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Switch everything off and lock up', tr: 'Cihazları kapat, kapıyı kilitle' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'gym-upkeep',
      name: { en: 'Equipment and members', tr: 'Bakım ve üye takibi' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Check cables, pins and bolts', tr: 'Halat, pim ve cıvataları kontrol et' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: {
            en: 'Test the treadmill emergency stops',
            tr: 'Koşu bantlarının acil durdurmasını dene',
          },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: {
            en: 'Call members who are due to renew',
            tr: 'Üyeliği bitmek üzere olanları ara',
          },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: {
            en: 'Message members who have stopped coming',
            tr: 'Uzun süredir gelmeyen üyelere yaz',
          },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: { en: 'Restock the first aid kit', tr: 'İlk yardım çantasını tamamla' },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Service the treadmills', tr: 'Koşu bantlarının bakımını yap' },
          frequency: 'monthly',
          monthDay: 15,
        },
      ],
    },
  ],
};
