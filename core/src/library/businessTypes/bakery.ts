import type { BusinessType } from './types';

export const bakery: BusinessType = {
  id: 'bakery',
  name: { en: 'Bakery', tr: 'Fırın' },
  lists: [
    {
      id: 'bakery-baking',
      name: { en: 'Baking', tr: 'İmalat' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Note the cold room temperature', tr: 'Soğuk odanın sıcaklığını yaz' },
          frequency: 'daily',
          reading: { unit: '°C', min: 0, max: 5 },
        },
        { title: { en: 'Heat the ovens', tr: 'Fırınları yak' }, frequency: 'daily' },
        {
          title: { en: 'Sift the flour and mix the dough', tr: 'Unu ele, hamuru yoğur' },
          frequency: 'daily',
        },
        {
          title: { en: 'Feed the sourdough starter', tr: 'Ekşi mayayı besle' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Bake the morning simit and pastries',
            tr: 'Sabah simidini ve poğaçaları çıkar',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Weigh a loaf from the first batch', tr: 'İlk çıkan ekmeğin gramajını yaz' },
          frequency: 'daily',
          reading: { unit: 'g' },
        },
        {
          title: { en: 'Wash the mixer and trays', tr: 'Hamur kazanını ve tavaları yıka' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the flour, yeast and sesame', tr: 'Un, maya ve susam stokunu say' },
          frequency: 'weekly',
          weekday: 1,
          noteRequired: true,
        },
        {
          title: {
            en: 'Check the flour store for damp and pests',
            tr: 'Un deposunda nem ve haşere var mı bak',
          },
          frequency: 'weekly',
          weekday: 4,
        },
      ],
    },
    {
      id: 'bakery-counter',
      name: { en: 'Counter', tr: 'Tezgâh' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Wipe the shelves and display glass', tr: 'Rafları ve vitrin camını sil' },
          frequency: 'daily',
        },
        {
          title: { en: 'Put out the bread and pastries', tr: 'Ekmekleri ve hamur işlerini diz' },
          frequency: 'daily',
        },
        {
          title: { en: 'Pack the delivery orders', tr: 'Servise çıkacak ekmekleri kasala' },
          frequency: 'daily',
        },
        {
          title: { en: 'Set out tongs, gloves and bags', tr: 'Maşa, eldiven ve poşetleri hazırla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check today’s cake orders', tr: 'Bugünün pasta siparişlerine bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the price labels', tr: 'Fiyat etiketlerini kontrol et' },
          frequency: 'weekly',
          weekday: 1,
        },
      ],
    },
    {
      id: 'bakery-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Count the unsold bread', tr: 'Kalan ekmekleri say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Put cream cakes in the fridge', tr: 'Yaş pastaları dolaba kaldır' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Give the baker tomorrow’s orders',
            tr: 'Yarının siparişlerini ustaya ilet',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Unplug and clean the slicer',
            tr: 'Dilimleme makinesini fişten çekip temizle',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Sweep and mop the floor', tr: 'Yerleri süpür ve sil' },
          frequency: 'daily',
        },
        {
          title: { en: 'Cash up and note the total', tr: 'Z raporunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
  ],
};
