import type { BusinessType } from './types';

export const grocery: BusinessType = {
  id: 'grocery',
  name: { en: 'Grocery', tr: 'Market' },
  lists: [
    {
      id: 'grocery-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Raise the shutter and sweep out front',
            tr: 'Kepengi aç, dükkânın önünü süpür',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the bread delivery', tr: 'Gelen ekmeği sayarak teslim al' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Note the fridge temperature', tr: 'Buzdolabının sıcaklığını yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 0, max: 5 },
        },
        {
          title: { en: 'Note the freezer temperature', tr: 'Dondurucunun sıcaklığını yaz' },
          frequency: 'daily',
          reading: { unit: '°C', max: -18 },
        },
        {
          title: { en: 'Sort and put out fruit and vegetables', tr: 'Meyve sebzeyi ayıklayıp diz' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Stock up on bags and till rolls',
            tr: 'Poşet ve yazar kasa rulosunu tamamla',
          },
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
      id: 'grocery-shelves',
      name: { en: 'Shelves and stock', tr: 'Reyon ve stok' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Check the dates on dairy and deli',
            tr: 'Süt ve şarküteride tarih kontrolü yap',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Fill the gaps on the shelves', tr: 'Raflardaki boşlukları doldur' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Move short-dated goods to the front',
            tr: 'Tarihi yaklaşan ürünleri öne çek',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Update the labels for new prices', tr: 'Fiyatı değişen etiketleri yenile' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check goods against the delivery note',
            tr: 'Gelen malı irsaliyeyle karşılaştır',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Place the wholesale order', tr: 'Toptancıya sipariş geç' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Set aside supplier returns', tr: 'Firmaya iade edilecekleri ayır' },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: { en: 'Empty and wipe the shelves', tr: 'Rafları boşaltıp sil' },
          frequency: 'monthly',
          monthDay: 15,
        },
      ],
    },
    {
      id: 'grocery-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Bring in the outdoor stands', tr: 'Dışarıdaki stantları içeri al' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the bread to send back', tr: 'İade ekmekleri say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Clean the deli counter', tr: 'Şarküteri tezgâhını temizle' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the fridge doors are shut', tr: 'Dolap kapakları kapalı mı bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Take out the boxes and rubbish', tr: 'Kolileri ve çöpleri çıkar' },
          frequency: 'daily',
        },
        {
          title: { en: 'Cash up and note the total', tr: 'Z raporunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Set the alarm and lower the shutter', tr: 'Alarmı kur, kepengi indir' },
          frequency: 'daily',
        },
      ],
    },
  ],
};
