import type { BusinessType } from './types';

export const dietitian: BusinessType = {
  id: 'dietitian',
  name: { en: 'Dietitian', tr: 'Diyetisyen' },
  lists: [
    {
      id: 'dietitian-food-diary',
      name: { en: 'Food diary', tr: 'Beslenme günlüğü' },
      completion: 'everyone',
      items: [
        {
          title: { en: 'Note what you had for breakfast', tr: 'Kahvaltıda ne yediğini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Note what you had for lunch', tr: 'Öğlen ne yediğini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Note your snacks', tr: 'Ara öğünlerini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Note what you had for dinner', tr: 'Akşam ne yediğini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Note how much water you drank', tr: 'Kaç bardak su içtiğini yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: {
            en: 'Note your tea, coffee and other drinks',
            tr: 'Çay, kahve ve diğer içeceklerini yaz',
          },
          frequency: 'daily',
          noteRequired: true,
        },
      ],
    },
    {
      id: 'dietitian-follow-up',
      name: { en: 'Planning and progress', tr: 'Hazırlık ve takip' },
      completion: 'everyone',
      items: [
        {
          title: { en: 'Weigh yourself in the morning', tr: 'Sabah tartıl, kilonu yaz' },
          frequency: 'weekly',
          weekday: 1,
          reading: { unit: 'kg' },
        },
        {
          title: { en: 'Try a new recipe from your plan', tr: 'Listenden yeni bir tarif dene' },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: {
            en: 'Say what was easy or hard this week',
            tr: 'Bu hafta ne kolay, ne zor geldi yaz',
          },
          frequency: 'weekly',
          weekday: 5,
          noteRequired: true,
        },
        {
          title: { en: 'Shop for your meal plan', tr: 'Listene göre alışverişini yap' },
          frequency: 'weekly',
          weekday: 6,
        },
        {
          title: { en: 'Plan the week’s meals', tr: 'Haftanın öğünlerini planla' },
          frequency: 'weekly',
          weekday: 7,
        },
        {
          title: { en: 'Measure your waist and hips', tr: 'Bel ve kalça ölçülerini yaz' },
          frequency: 'monthly',
          monthDay: 1,
          noteRequired: true,
        },
        {
          title: { en: 'Book your next appointment', tr: 'Kontrol randevunu al' },
          frequency: 'monthly',
          monthDay: 20,
        },
      ],
    },
  ],
};
