import type { BusinessType } from './types';

export const salon: BusinessType = {
  id: 'salon',
  name: { en: 'Hair and beauty salon', tr: 'Kuaför ve güzellik salonu' },
  lists: [
    {
      id: 'salon-opening',
      name: { en: 'Opening', tr: 'Açılış' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Go through today’s appointments', tr: 'Bugünün randevularına bak' },
          frequency: 'daily',
        },
        { title: { en: 'Air the salon', tr: 'Salonu havalandır' }, frequency: 'daily' },
        {
          title: { en: 'Wipe the mirrors and chairs', tr: 'Aynaları ve koltukları sil' },
          frequency: 'daily',
        },
        {
          title: { en: 'Put out clean towels and capes', tr: 'Temiz havlu ve penuarları çıkar' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check there is hot water', tr: 'Sıcak su geliyor mu bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Get the tea and coffee ready', tr: 'Çayı demle, ikramları hazırla' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'salon-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Disinfect combs, brushes and scissors',
            tr: 'Tarak, fırça ve makasları dezenfekte et',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Sterilise the manicure tools', tr: 'Manikür aletlerini sterilize et' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Clean the basins and colour bowls',
            tr: 'Yıkama setini ve boya kaplarını temizle',
          },
          frequency: 'daily',
        },
        { title: { en: 'Wash the used towels', tr: 'Kirli havluları yıka' }, frequency: 'daily' },
        {
          title: { en: 'Sweep and mop the floor', tr: 'Yerleri süpür ve sil' },
          frequency: 'daily',
        },
        {
          title: { en: 'Confirm tomorrow’s appointments', tr: 'Yarının randevularını teyit et' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Unplug the tongs and wax heater',
            tr: 'Maşaları ve ağda ısıtıcısını fişten çek',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Cash up and note the total', tr: 'Gün sonunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
    {
      id: 'salon-upkeep',
      name: { en: 'Supplies and upkeep', tr: 'Malzeme ve bakım' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Count the hair colour and developer', tr: 'Boya ve oksidanları say' },
          frequency: 'weekly',
          weekday: 1,
          noteRequired: true,
        },
        {
          title: {
            en: 'Order shampoo, foil and gloves',
            tr: 'Şampuan, folyo ve eldiven sipariş et',
          },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Clean the hairdryer filters', tr: 'Fön makinelerinin filtresini temizle' },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: { en: 'Dust the product shelves', tr: 'Ürün raflarının tozunu al' },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: { en: 'Throw out expired products', tr: 'Tarihi geçen ürünleri at' },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Check which scissors need sharpening', tr: 'Bilenecek makasları ayır' },
          frequency: 'monthly',
          monthDay: 15,
        },
      ],
    },
  ],
};
