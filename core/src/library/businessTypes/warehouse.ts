import type { BusinessType } from './types';

export const warehouse: BusinessType = {
  id: 'warehouse',
  name: { en: 'Warehouse', tr: 'Depo' },
  lists: [
    {
      id: 'warehouse-goods-in',
      name: { en: 'Goods in', tr: 'Mal kabul' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'See which deliveries are due', tr: 'Bugün gelecek araçlara bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Clear the loading bay', tr: 'Yükleme rampasını boşalt' },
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
          title: { en: 'Note anything damaged or missing', tr: 'Hasarlı ve eksik gelenleri yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Scan in the new stock', tr: 'Gelen ürünleri okutup stoka al' },
          frequency: 'daily',
        },
        {
          title: { en: 'Put the pallets away', tr: 'Paletleri raflara yerleştir' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Count one aisle and note any difference',
            tr: 'Bir koridoru say, farkı yaz',
          },
          frequency: 'weekly',
          weekday: 3,
          noteRequired: true,
        },
      ],
    },
    {
      id: 'warehouse-dispatch',
      name: { en: 'Dispatch', tr: 'Sevkiyat' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Print the picking lists', tr: 'Toplama listelerini yazdır' },
          frequency: 'daily',
        },
        {
          title: { en: 'Pick and check the orders', tr: 'Siparişleri topla ve kontrol et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Pack and label the boxes', tr: 'Kolileri bantla ve etiketle' },
          frequency: 'daily',
        },
        { title: { en: 'Wrap the pallets', tr: 'Paletleri streçle' }, frequency: 'daily' },
        { title: { en: 'Issue the delivery notes', tr: 'İrsaliyeleri kes' }, frequency: 'daily' },
        {
          title: { en: 'Note how many boxes went out', tr: 'Çıkan koli sayısını yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
    {
      id: 'warehouse-safety',
      name: { en: 'Safety', tr: 'İş güvenliği' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Test the forklift brakes and horn',
            tr: 'Forkliftin frenini ve kornasını dene',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check helmets, vests and safety shoes',
            tr: 'Baret, yelek ve iş ayakkabılarına bak',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Clear the aisles and fire exits',
            tr: 'Koridorların ve acil çıkışların önünü aç',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Put the forklifts on charge', tr: 'Forkliftleri şarja tak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Look over the racking for damage', tr: 'Raflarda hasar var mı bak' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Check the pest traps', tr: 'Haşere kapanlarını kontrol et' },
          frequency: 'weekly',
          weekday: 5,
        },
        {
          title: { en: 'Check the fire extinguishers', tr: 'Yangın tüplerini kontrol et' },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Restock the first aid kit', tr: 'İlk yardım dolabını tamamla' },
          frequency: 'monthly',
          monthDay: 1,
        },
      ],
    },
  ],
};
