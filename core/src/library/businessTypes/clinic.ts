import type { BusinessType } from './types';

export const clinic: BusinessType = {
  id: 'clinic',
  name: { en: 'Clinic', tr: 'Klinik' },
  lists: [
    {
      id: 'clinic-front-desk',
      name: { en: 'Front desk', tr: 'Hasta kabul' },
      completion: 'anyone',
      items: [
        {
          title: {
            en: 'Air and tidy the waiting room',
            tr: 'Bekleme salonunu havalandır ve topla',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Get today’s patient files ready',
            tr: 'Bugünkü hastaların dosyalarını hazırla',
          },
          frequency: 'daily',
        },
        { title: { en: 'Return missed calls', tr: 'Cevapsız aramalara dön' }, frequency: 'daily' },
        {
          title: { en: 'Put out consent and privacy forms', tr: 'Onam ve KVKK formlarını hazırla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Pass new results to the doctor', tr: 'Gelen sonuçları hekime ilet' },
          frequency: 'daily',
        },
        {
          title: { en: 'Confirm tomorrow’s appointments', tr: 'Yarının randevularını teyit et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Cash up and note the total', tr: 'Gün sonunu al, kasayı say' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: { en: 'Lock away the patient files', tr: 'Hasta dosyalarını dolaba kilitle' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'clinic-rooms',
      name: { en: 'Treatment rooms', tr: 'Muayene odaları' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Disinfect couches and worktops', tr: 'Sedye ve tezgâhları dezenfekte et' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Restock gloves, masks and couch roll',
            tr: 'Eldiven, maske ve sedye örtüsünü tamamla',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Note the medicine fridge temperature',
            tr: 'İlaç buzdolabının sıcaklığını yaz',
          },
          frequency: 'daily',
          reading: { unit: '°C', min: 2, max: 8 },
        },
        {
          title: { en: 'Note the autoclave test result', tr: 'Otoklav testinin sonucunu yaz' },
          frequency: 'daily',
          noteRequired: true,
        },
        {
          title: {
            en: 'Pack and sterilise the instruments',
            tr: 'Aletleri paketleyip sterilize et',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Check how full the sharps bins are',
            tr: 'Kesici atık kutuları dolmuş mu bak',
          },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Take clinical waste to the waste store',
            tr: 'Tıbbi atıkları atık deposuna götür',
          },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'clinic-supplies',
      name: { en: 'Supplies and safety', tr: 'Malzeme ve güvenlik' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Check the emergency kit', tr: 'Acil setini kontrol et' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Note the oxygen cylinder pressure', tr: 'Oksijen tüpünün basıncını yaz' },
          frequency: 'weekly',
          weekday: 1,
          noteRequired: true,
        },
        {
          title: {
            en: 'Order supplies that are running low',
            tr: 'Azalan sarf malzemelerini sipariş et',
          },
          frequency: 'weekly',
          weekday: 3,
        },
        {
          title: {
            en: 'File the waste collection receipts',
            tr: 'Tıbbi atık teslim belgelerini dosyala',
          },
          frequency: 'weekly',
          weekday: 5,
        },
        {
          title: {
            en: 'Check expiry dates on all supplies',
            tr: 'İlaç ve malzemelerin miadına bak',
          },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: {
            en: 'Check which devices need calibrating',
            tr: 'Cihazların kalibrasyon tarihine bak',
          },
          frequency: 'monthly',
          monthDay: 15,
        },
      ],
    },
  ],
};
