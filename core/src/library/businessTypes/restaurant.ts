import type { BusinessType } from './types';

export const restaurant: BusinessType = {
  id: 'restaurant',
  name: { en: 'Restaurant', tr: 'Restoran' },
  lists: [
    {
      id: 'restaurant-kitchen',
      name: { en: 'Kitchen prep', tr: 'Mutfak hazırlığı' },
      completion: 'anyone',
      items: [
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
          title: {
            en: 'Check aprons, hairnets and gloves',
            tr: 'Önlük, bone ve eldivenleri kontrol et',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Check in the meat and vegetables', tr: 'Gelen eti ve sebzeyi kontrol et' },
          frequency: 'daily',
        },
        { title: { en: 'Wash the greens', tr: 'Yeşillikleri yıka' }, frequency: 'daily' },
        {
          title: { en: 'Put the soup of the day on', tr: 'Günün çorbasını ocağa koy' },
          frequency: 'daily',
        },
        {
          title: { en: 'Prepare the starters and sides', tr: 'Meze ve garnitürleri hazırla' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Label and date prepared food',
            tr: 'Hazırlanan ürünlere tarih etiketi koy',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the frying oil', tr: 'Kızartma yağını kontrol et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Count the dry goods', tr: 'Kuru gıda deposunu say' },
          frequency: 'weekly',
          weekday: 1,
          noteRequired: true,
        },
      ],
    },
    {
      id: 'restaurant-dining-room',
      name: { en: 'Dining room', tr: 'Salon' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Air the room and sweep the floor', tr: 'Salonu havalandır, yerleri süpür' },
          frequency: 'daily',
        },
        { title: { en: 'Lay the tables', tr: 'Masalara servis aç' }, frequency: 'daily' },
        {
          title: {
            en: 'Refill the salt, spices and napkins',
            tr: 'Tuz, baharat ve peçeteleri tamamla',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Polish the glasses and cutlery',
            tr: 'Bardakları ve çatal bıçakları parlat',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Go through today’s bookings', tr: 'Bugünün rezervasyonlarına bak' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Ask the kitchen what is off the menu',
            tr: 'Bugün çıkmayan yemekleri mutfağa sor',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Stock up on wipes and cologne', tr: 'Islak mendil ve kolonyayı tamamla' },
          frequency: 'daily',
        },
        { title: { en: 'Check the toilets', tr: 'Tuvaletleri kontrol et' }, frequency: 'daily' },
      ],
    },
    {
      id: 'restaurant-closing',
      name: { en: 'Closing', tr: 'Kapanış' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Cover and chill the remaining food',
            tr: 'Kalan yemekleri kapatıp dolaba kaldır',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Scrub the grill and worktops', tr: 'Izgarayı ve tezgâhları temizle' },
          frequency: 'daily',
        },
        { title: { en: 'Finish the washing-up', tr: 'Bulaşıkları bitir' }, frequency: 'daily' },
        {
          title: {
            en: 'Take out the rubbish and wash the floor',
            tr: 'Çöpleri çıkar, yerleri yıka',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Settle the card and meal card machines',
            tr: 'POS ve yemek kartı gün sonlarını al',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Close open bills and count the till', tr: 'Adisyonları kapat, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Turn off the gas and lock up', tr: 'Gaz vanasını kapat, kapıyı kilitle' },
          frequency: 'daily',
        },
        {
          title: { en: 'Wash the extractor filters', tr: 'Davlumbaz filtrelerini yıka' },
          frequency: 'weekly',
          weekday: 7,
        },
        {
          title: { en: 'Book the used oil collection', tr: 'Atık yağ için firmayı çağır' },
          frequency: 'monthly',
          monthDay: 5,
        },
      ],
    },
  ],
};
