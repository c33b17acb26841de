import type { BusinessType } from './types';

export const office: BusinessType = {
  id: 'office',
  name: { en: 'Office', tr: 'Ofis' },
  lists: [
    {
      id: 'office-morning',
      name: { en: 'Start of the day', tr: 'Güne başlarken' },
      completion: 'anyone',
      items: [
        { title: { en: 'Air the office', tr: 'Ofisi havalandır' }, frequency: 'daily' },
        {
          title: { en: 'Make the tea and coffee', tr: 'Çayı demle, kahveyi hazırla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Check the shared inbox', tr: 'Ortak e-posta kutusuna bak' },
          frequency: 'daily',
        },
        {
          title: { en: 'Get the meeting room ready', tr: 'Toplantı odasını hazırla' },
          frequency: 'daily',
        },
        {
          title: { en: 'Fill the printer with paper', tr: 'Yazıcıya kâğıt koy' },
          frequency: 'daily',
        },
        {
          title: { en: 'Hand out the post and parcels', tr: 'Gelen evrak ve kargoları dağıt' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'office-evening',
      name: { en: 'Before leaving', tr: 'Çıkmadan önce' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Send the outgoing parcels', tr: 'Gidecek kargoları teslim et' },
          frequency: 'daily',
        },
        {
          title: { en: 'Lock away confidential papers', tr: 'Gizli evrakı dolaba kilitle' },
          frequency: 'daily',
        },
        {
          title: {
            en: 'Tidy the kitchen and unplug the tea maker',
            tr: 'Mutfağı topla, çay makinesini fişten çek',
          },
          frequency: 'daily',
        },
        { title: { en: 'Empty the bins', tr: 'Çöp kutularını boşalt' }, frequency: 'daily' },
        {
          title: {
            en: 'Turn off the air conditioning and lights',
            tr: 'Klimaları ve ışıkları kapat',
          },
          frequency: 'daily',
        },
        {
          title: { en: 'Shut the windows and lock up', tr: 'Pencereleri kapat, kapıyı kilitle' },
          frequency: 'daily',
        },
      ],
    },
    {
      id: 'office-admin',
      name: { en: 'Admin', tr: 'İdari işler' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Go through incoming e-invoices', tr: 'Gelen e-faturaları kontrol et' },
          frequency: 'weekly',
          weekday: 1,
        },
        {
          title: { en: 'Chase overdue payments', tr: 'Ödemesi geciken müşterileri ara' },
          frequency: 'weekly',
          weekday: 2,
        },
        {
          title: {
            en: 'Order water, tea and stationery',
            tr: 'Damacana, çay ve kırtasiye sipariş et',
          },
          frequency: 'weekly',
          weekday: 4,
        },
        {
          title: { en: 'Check the files are backed up', tr: 'Dosyalar yedeklenmiş mi bak' },
          frequency: 'weekly',
          weekday: 5,
        },
        {
          title: {
            en: 'Pay the rent, service charge and bills',
            tr: 'Kira, aidat ve faturaları öde',
          },
          frequency: 'monthly',
          monthDay: 1,
        },
        {
          title: { en: 'Send timesheets to the accountant', tr: 'Puantajı muhasebeye gönder' },
          frequency: 'monthly',
          monthDay: 3,
        },
        {
          title: { en: 'Collect the expense receipts', tr: 'Masraf fişlerini topla' },
          frequency: 'monthly',
          monthDay: 28,
        },
      ],
    },
  ],
};
