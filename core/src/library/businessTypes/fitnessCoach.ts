import type { BusinessType } from './types';

export const fitnessCoach: BusinessType = {
  id: 'fitness-coach',
  name: { en: 'Fitness coach', tr: 'Spor koçu' },
  lists: [
    {
      id: 'fitness-coach-habits',
      name: { en: 'Daily habits', tr: 'Günlük alışkanlıklar' },
      completion: 'everyone',
      items: [
        {
          title: { en: 'Note how long you slept', tr: 'Kaç saat uyuduğunu yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Do your morning stretches', tr: 'Sabah esneme hareketlerini yap' },
          frequency: 'daily',
        },
        { title: { en: 'Go for a walk', tr: 'Yürüyüşe çık' }, frequency: 'daily' },
        {
          title: { en: 'Keep your water bottle with you', tr: 'Su şişeni yanından ayırma' },
          frequency: 'daily',
        },
        {
          title: { en: 'Note your step count', tr: 'Adım sayını yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Put your phone away before bed', tr: 'Yatmadan önce telefonu bırak' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'fitness-coach-training',
      name: { en: 'Training week', tr: 'Haftalık antrenman' },
      completion: 'everyone',
      items: [
        {
          title: { en: 'Do your upper body workout', tr: 'Üst vücut antrenmanını yap' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Do the cardio in your plan', tr: 'Programındaki kardiyoyu yap' },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: { en: 'Do your leg workout', tr: 'Bacak antrenmanını yap' },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: { en: 'Take a rest day and stretch', tr: 'Bugün dinlen, esneme hareketleri yap' },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: { en: 'Do your full body workout', tr: 'Tüm vücut antrenmanını yap' },
          frequency: 'weekly',
          weekday: 5,
        },
        {
          title: { en: 'Get moving outdoors', tr: 'Açık havada hareket et' },
          frequency: 'weekly',
          weekday: 6,
        },
      ],
    },
    {
      id: 'fitness-coach-progress',
      name: { en: 'Progress', tr: 'Gelişim takibi' },
      completion: 'everyone',
      items: [
        {
          title: { en: 'Weigh yourself', tr: 'Tartıl, kilonu yaz' },
          frequency: 'weekly',
          weekday: 1,
          reading: { unit: 'kg' },
        },
        {
          title: {
            en: 'Note your best lifts this week',
            tr: 'Haftanın en iyi ağırlık ve tekrarını yaz',
          },
          frequency: 'weekly',
          weekday: 5,
          noteRequired: true,
        },
        {
          title: {
            en: 'Tell your coach how the week felt',
            tr: 'Haftanın nasıl geçtiğini koçuna yaz',
          },
          frequency: 'weekly',
          weekday: 7,
          noteRequired: true,
        },
        {
          title: {
            en: 'Plan next week’s workout times',
            tr: 'Haftaya antrenman saatlerini planla',
          },
          frequency: 'weekly',
          weekday: 7,
        },
        {
          title: {
            en: 'Measure your waist, hips and arms',
            tr: 'Bel, kalça ve kol ölçülerini yaz',
          },
          frequency: 'monthly',
          monthDay: 1,
          noteRequired: true,
        },
        {
          title: { en: 'Set your goal for the month', tr: 'Bu ayki hedefini yaz' },
          frequency: 'monthly',
          monthDay: 1,
          noteRequired: true,
        },
      ],
    },
  ],
};
