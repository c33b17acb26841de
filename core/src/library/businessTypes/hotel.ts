import type { BusinessType } from './types';

export const hotel: BusinessType = {
  id: 'hotel',
  name: { en: 'Hotel', tr: 'Otel' },
  lists: [
    {
      id: 'hotel-reception',
      name: { en: 'Reception', tr: 'Resepsiyon' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Read the night shift’s notes', tr: 'Gece vardiyasının notlarını oku' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Go through arrivals and departures',
            tr: 'Bugünün giriş ve çıkışlarına bak',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check all guest IDs have been reported',
            tr: 'Kimlik bildirimleri gitmiş mi bak',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Give housekeeping the room list',
            tr: 'Oda listesini kat hizmetlerine ver',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Update availability on booking sites',
            tr: 'Sitelerdeki boş oda sayısını güncelle',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Confirm the airport transfers', tr: 'Havalimanı transferlerini teyit et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count and hand over the till', tr: 'Kasayı sayıp devret' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Reply to guest reviews', tr: 'Misafir yorumlarını yanıtla' },
          frequency: 'weekly',
          weekday: 1,
        },
      ],
    },
    {
      id: 'hotel-housekeeping',
      name: { en: 'Housekeeping', tr: 'Kat hizmetleri' },
      completion: 'anyone',
      items: [
        { title: { en: 'Stock the trolleys', tr: 'Kat arabalarını hazırla' }, frequency: 'daily' },
        {
          title: { en: 'Change the sheets and towels', tr: 'Çarşaf ve havluları değiştir' },
          frequency: 'daily',
        },
        { title: { en: 'Clean the bathrooms', tr: 'Banyoları temizle' }, frequency: 'daily' },
        {
          title: {
            en: 'Restock toiletries and minibars',
            tr: 'Buklet ve minibar eksiklerini tamamla',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Vacuum the rooms and corridors', tr: 'Odaları ve koridorları süpür' },
          frequency: 'daily',
        },
        {
          title: { en: 'Report anything broken', tr: 'Arızaları teknik servise bildir' },
          frequency: 'daily',
        },
        {
          title: { en: 'Hand in lost property', tr: 'Unutulan eşyaları resepsiyona teslim et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the linen', tr: 'Çarşaf ve havlu sayımı yap' },
          frequency: 'weekly',
          weekday: 2,
          noteRequired: true,
        },
        {
          title: { en: 'Turn the mattresses', tr: 'Yatakları çevir' },
          frequency: 'monthly',
          monthDay: 10,
        },
      ],
    },
    {
      id: 'hotel-breakfast',
      name: { en: 'Breakfast', tr: 'Kahvaltı' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Get the guest count from reception',
            tr: 'Resepsiyondan misafir sayısını al',
          },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Brew the tea and coffee', tr: 'Çayı ve kahveyi demle' },
          frequency: 'daily',
        },
        { title: { en: 'Set up the buffet', tr: 'Açık büfeyi kur' }, frequency: 'daily' },
        {
          title: { en: 'Put out the allergen labels', tr: 'Alerjen etiketlerini yerleştir' },
          frequency: 'daily',
        },
        {
          title: { en: 'Note the hot buffet temperature', tr: 'Sıcak büfenin derecesini yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 63 },
        },
        {
          title: { en: 'Note the cold buffet temperature', tr: 'Soğuk büfenin derecesini yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 0, max: 5 },
        },
        {
          title: { en: 'Clear the buffet and wipe the tables', tr: 'Büfeyi topla, masaları sil' },
          frequency: 'daily',
        },
      ],
    },
  ],
};
