import type { BusinessType } from './types';

export const yearEnd: BusinessType = {
  id: 'year-end',
  name: { en: 'Year end', tr: 'Yıl sonu' },
  lists: [
    {
      id: 'year-end-stock-count',
      name: { en: 'Year-end stock count', tr: 'Yıl sonu sayımı' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Set the count day and teams', tr: 'Sayım gününü ve ekipleri belirle' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Enter all outstanding delivery notes',
            tr: 'Bekleyen irsaliyeleri sisteme işle',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Tidy the shelves and stockroom', tr: 'Rafları ve depoyu düzenle' },
          frequency: 'once',
        },
        {
          title: { en: 'Print the count sheets', tr: 'Sayım listelerini yazdır' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Set aside damaged and expired goods',
            tr: 'Hasarlı ve tarihi geçen ürünleri ayır',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Count the shelves', tr: 'Raflardaki ürünleri say' },
          frequency: 'once',
          noteRequired: true,
        },
        {
          title: { en: 'Count the stockroom', tr: 'Depodaki ürünleri say' },
          frequency: 'once',
          noteRequired: true,
        },
        {
          title: {
            en: 'Recount and note any differences',
            tr: 'Tutmayanları yeniden say, farkı yaz',
          },
          frequency: 'once',
          noteRequired: true,
        },
        {
          title: { en: 'Get the count report signed', tr: 'Sayım tutanağını imzalat' },
          frequency: 'once',
        },
        {
          title: { en: 'Update the stock records', tr: 'Stok kayıtlarını güncelle' },
          frequency: 'once',
        },
      ],
    },
    {
      id: 'year-end-closing',
      name: { en: 'Year-end closing', tr: 'Yıl sonu kapanışı' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Issue the remaining invoices', tr: 'Kesilmemiş faturaları kes' },
          frequency: 'once',
        },
        {
          title: { en: 'Chase unpaid accounts', tr: 'Açık hesabı olan müşterileri ara' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Agree customer and supplier balances',
            tr: 'Cari hesap mutabakatlarını yap',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Download bank and card statements', tr: 'Banka ve POS ekstrelerini indir' },
          frequency: 'once',
        },
        {
          title: { en: 'Collect the expense receipts', tr: 'Masraf fişlerini topla' },
          frequency: 'once',
        },
        {
          title: { en: 'Count the cash on the last day', tr: 'Yılın son kasasını say' },
          frequency: 'once',
          noteRequired: true,
        },
        {
          title: {
            en: 'Check everyone’s remaining leave',
            tr: 'Personelin kalan izinlerini kontrol et',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Send the paperwork to the accountant', tr: 'Evrakı mali müşavire gönder' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Archive and back up the year’s files',
            tr: 'Yılın dosyalarını arşivle ve yedekle',
          },
          frequency: 'once',
        },
      ],
    },
    {
      id: 'year-end-new-year',
      name: { en: 'Ready for the new year', tr: 'Yeni yıla hazırlık' },
      completion: 'anyone',
      items: [
        {
          title: { en: 'Put up the New Year decorations', tr: 'Yılbaşı süslerini as' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Announce the holiday opening hours',
            tr: 'Yılbaşı çalışma saatlerini duyur',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Plan the holiday shifts', tr: 'Yılbaşı vardiyalarını planla' },
          frequency: 'once',
        },
        {
          title: { en: 'Wish customers a happy new year', tr: 'Müşterilerin yeni yılını kutla' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Update price lists and labels',
            tr: 'Fiyat listesini ve etiketleri güncelle',
          },
          frequency: 'once',
        },
        {
          title: {
            en: 'Check contract and insurance renewals',
            tr: 'Sözleşme ve sigorta tarihlerine bak',
          },
          frequency: 'once',
        },
        {
          title: {
            en: 'Put public holidays in the calendar',
            tr: 'Bayram ve resmî tatilleri takvime işle',
          },
          frequency: 'once',
        },
        {
          title: { en: 'Start the new year’s folders', tr: 'Yeni yılın klasörlerini aç' },
          frequency: 'once',
        },
        {
          title: {
            en: 'Share the year’s goals with the team',
            tr: 'Yılın hedeflerini ekiple paylaş',
          },
          frequency: 'once',
        },
      ],
    },
  ],
};
