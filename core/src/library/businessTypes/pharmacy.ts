import type { BusinessType } from './types';

export const pharmacy: BusinessType = {
  id: 'pharmacy',
  name: { en: 'Pharmacy', tr: 'Eczane' },
  lists: [
    {
      id: 'pharmacy-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Note the morning fridge temperature',
            tr: 'Buzdolabının sabah sıcaklığını yaz',
          },
          frequency: 'daily',
          reading: { unit: '°C', min: 2, max: 8 },
        },
        {
          title: { en: 'Note the room temperature', tr: 'Oda sıcaklığını yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 15, max: 25 },
        },
        {
          title: { en: 'Note the room humidity', tr: 'Odanın nem oranını yaz' },
          frequency: 'daily',
          reading: { unit: '%', max: 60 },
        },
        {
          title: { en: 'Check that Medula is working', tr: 'Medula çalışıyor mu bak' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check and shelve the delivery',
            tr: 'Depodan gelenleri kontrol edip yerleştir',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Call patients whose orders are in', tr: 'İlacı gelen hastaları ara' },
          frequency: 'daily',
        },
        { title: { en: 'Wipe the counter', tr: 'Bankoyu sil' }, frequency: 'daily' },
        {
          title: { en: 'Count the opening cash', tr: 'Kasadaki açılış parasını say' },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
    {
      id: 'pharmacy-stock',
      name: { en: 'Stock and paperwork', tr: 'Stok ve evrak' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Check for product recalls', tr: 'Geri çekme duyurularına bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the on-duty rota', tr: 'Nöbet listesine bak' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: {
            en: 'Compare shelf stock with İTS records',
            tr: 'Raftaki stoku İTS ile karşılaştır',
          },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: { en: 'Dust the skincare shelves', tr: 'Dermokozmetik raflarının tozunu al' },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: {
            en: 'Prepare last month’s SGK prescriptions',
            tr: 'Geçen ayın SGK reçetelerini hazırla',
          },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Set aside medicines close to expiry', tr: 'Miadı yaklaşan ilaçları ayır' },
          frequency: 'monthly',
          monthDay: 15,
        },
        {
          title: { en: 'Send returns to the wholesaler', tr: 'İadeleri depoya gönder' },
          frequency: 'monthly',
          monthDay: 20,
        },
      ],
    },
    {
      id: 'pharmacy-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Check and file today’s prescriptions',
            tr: 'Günün reçetelerini kontrol edip dosyala',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Order what has run low', tr: 'Eksikleri depoya sipariş et' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Note the evening fridge temperature',
            tr: 'Buzdolabının akşam sıcaklığını yaz',
          },
          frequency: 'daily',
          reading: { unit: '°C', min: 2, max: 8 },
        },
        {
          title: {
            en: 'Check the controlled drugs are locked up',
            tr: 'Kontrole tabi ilaç dolabı kilitli mi bak',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Display tonight’s on-duty pharmacies', tr: 'Nöbetçi eczane listesini as' },
          frequency: 'daily',
        },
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
  ],
};
