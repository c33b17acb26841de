import type { Phrases } from './phrases';

export const telegram = {
  telegram: { en: 'Telegram', tr: 'Telegram' },
  linked: { en: 'Linked', tr: 'Bağlı' },
  unlinked: { en: 'Not linked', tr: 'Bağlı değil' },
  blocked: { en: 'Link it again', tr: 'Yeniden bağlayın' },
  unavailable: { en: 'Not set up on this server', tr: 'Bu sunucuda kurulu değil' },
  linkedHelp: {
    en: 'Reminders also arrive on Telegram, where you can tick them.',
    tr: "Hatırlatmalar Telegram'a da gelir; oradan işaretleyebilirsiniz.",
  },
  unlinkedHelp: {
    en: 'Get your reminders on Telegram too, and tick them there.',
    tr: "Hatırlatmalarınızı Telegram'dan da alın, oradan işaretleyin.",
  },
  blockedHelp: {
    en: 'Telegram refused our last message. Unblock the bot, then link it again.',
    tr: 'Telegram son mesajımızı kabul etmedi. Botun engelini kaldırıp yeniden bağlayın.',
  },
  unavailableHelp: {
    en: 'Whoever runs your Tıkır server can add a Telegram bot.',
    tr: 'Tıkır sunucunuzu yöneten kişi bir Telegram botu ekleyebilir.',
  },
  add: { en: 'Add Telegram account', tr: 'Telegram hesabı ekle' },
  unlink: { en: 'Unlink', tr: 'Bağlantıyı kaldır' },
  qrCode: { en: 'QR code of your Telegram link', tr: 'Telegram bağlantınızın QR kodu' },
  steps: {
    en: 'Open the link, or scan this code with the phone that has Telegram. Then press Start. It works once, for an hour.',
    tr: "Bağlantıyı açın ya da bu kodu Telegram'ın yüklü olduğu telefonla okutun. Sonra Başlat'a basın. Bir saat içinde, bir kez kullanılabilir.",
  },
  thisPhone: { en: 'Open Telegram on this phone', tr: "Bu telefonda Telegram'ı aç" },
  shareLink: { en: 'Share the link', tr: 'Bağlantıyı paylaş' },
  scan: { en: 'Scan a QR code', tr: 'QR kod okut' },
  camera: { en: 'Camera', tr: 'Kamera' },
  scanHelp: {
    en: 'Point the camera at the code that Tıkır shows on another screen.',
    tr: "Kamerayı, Tıkır'ın başka bir ekranda gösterdiği koda tutun.",
  },
  notOurCode: { en: "That isn't a Tıkır code.", tr: 'Bu bir Tıkır kodu değil.' },
  cameraNeeded: {
    en: 'Tıkır needs the camera to read the code.',
    tr: 'Kodu okumak için kamera izni gerekiyor.',
  },
  allowCamera: { en: 'Allow the camera', tr: 'Kameraya izin ver' },
  welcome: {
    en: 'Linked. Reminders for %{name} at %{workspace} will arrive here.',
    tr: 'Bağlandı. %{workspace} hatırlatmaları (%{name}) artık buraya gelecek.',
  },
  linkExpired: {
    en: 'That link has been used or is too old. Get a new one in Tıkır, under More → Telegram.',
    tr: "Bu bağlantı kullanılmış ya da süresi dolmuş. Tıkır'da Diğer → Telegram bölümünden yenisini alın.",
  },
  howToLink: {
    en: 'To get your reminders here, open Tıkır and go to More → Telegram.',
    tr: "Hatırlatmaları buradan almak için Tıkır'da Diğer → Telegram bölümüne gidin.",
  },
  help: {
    en: "That wasn't saved. To add a note or a number, hold the message about the task, choose Reply and write it.",
    tr: "Bu kaydedilmedi. Not ya da sayı eklemek için görevle ilgili mesaja basılı tutun, Yanıtla'yı seçip yazın.",
  },
  doneButton: { en: '✓ Done: %{title}', tr: '✓ Yapıldı: %{title}' },
  snoozeButton: { en: 'Remind me in 30 minutes', tr: '30 dakika sonra hatırlat' },
  done: {
    en: '✓ %{title}\nReply to this message to add a note.',
    tr: '✓ %{title}\nNot eklemek için bu mesajı yanıtlayın.',
  },
  doneWithNote: {
    en: '✓ %{title}\nDone, with your note.',
    tr: '✓ %{title}\nNotunuzla birlikte işaretlendi.',
  },
  doneWithReading: { en: '✓ %{title}\nDone: %{words}', tr: '✓ %{title}\nYapıldı: %{words}' },
  answerSaved: {
    en: '✓ %{title}\nWhat you wrote is saved.',
    tr: '✓ %{title}\nYazdığınız kaydedildi.',
  },
  doneOutOfRange: {
    en: '⚠ %{title}\nDone: %{words}\nThat is out of range, so it shows as a problem.',
    tr: '⚠ %{title}\nYapıldı: %{words}\nSınırların dışında olduğu için sorun olarak görünecek.',
  },
  alreadyTicked: { en: 'Already done: you ticked it.', tr: 'Zaten yapıldı: siz işaretlediniz.' },
  tooLateToTick: {
    en: "%{title}\nThat day has ended, so it can't be ticked. Your note is kept as a reply.",
    tr: '%{title}\nO gün bittiği için işaretlenemiyor. Notunuz yanıt olarak saklandı.',
  },
  replySaved: {
    en: "%{title}\nAdded to the task's history as a reply.",
    tr: '%{title}\nGörevin geçmişine yanıt olarak eklendi.',
  },
  noteUsed: { en: 'That note has been saved already.', tr: 'Bu not zaten kaydedildi.' },
  askForReading: {
    en: '%{title}\nReply with the number (%{unit}) to finish. A note can follow it.',
    tr: '%{title}\nBitirmek için sayıyı (%{unit}) yazarak yanıtlayın. Ardına not ekleyebilirsiniz.',
  },
  onlyText: {
    en: "Tıkır takes only typed text, so that wasn't saved. Please write it.",
    tr: 'Tıkır yalnızca yazı alır, bu yüzden gönderdiğiniz kaydedilmedi. Lütfen yazın.',
  },
  editsIgnored: {
    en: 'Editing a message here changes nothing in Tıkır. Send a new reply, or change the note in the app.',
    tr: 'Mesajı burada düzenlemek Tıkır’da bir şeyi değiştirmez. Yeni bir yanıt gönderin ya da notu uygulamada değiştirin.',
  },
  invitation: { en: 'Get news on Telegram', tr: 'Bildirimleri Telegram’dan alın' },
  invitationHelp: {
    en: 'Replies and other news then reach you with Tıkır closed.',
    tr: 'Yanıtlar ve diğer bildirimler Tıkır kapalıyken de size ulaşır.',
  },
  invitationInBrowser: {
    en: "A browser can't ring. On Telegram, reminders reach you with Tıkır closed.",
    tr: 'Tarayıcıda bildirim çalmaz. Telegram’da hatırlatmalar Tıkır kapalıyken de size ulaşır.',
  },
  setUp: { en: 'Set up Telegram', tr: 'Telegram’ı bağla' },
  noteSaved: { en: '%{title}\nYour note is saved.', tr: '%{title}\nNotunuz kaydedildi.' },
  askForNote: {
    en: '%{title}\nThis task needs a note. Reply with it to finish.',
    tr: '%{title}\nBu görev için not gerekiyor. Bitirmek için notunuzu yanıt olarak yazın.',
  },
  nothingToSnooze: {
    en: 'None of these tasks is open now.',
    tr: 'Bu görevlerin hiçbiri artık açık değil.',
  },
  isItDone: {
    en: "If it is done, press it to tick it with this note. If it couldn't be done, say so in Tıkır.",
    tr: "Yapıldıysa bu notla işaretlemek için göreve basın. Yapılamadıysa bunu Tıkır'da belirtin.",
  },
  whichTask: {
    en: 'Which task is this note for? It will be ticked too.',
    tr: 'Bu not hangi görev için? Görev de işaretlenecek.',
  },
} satisfies Phrases;

export const telegramRefusals = {
  telegram_unavailable: {
    en: 'Telegram is not set up on this server.',
    tr: 'Bu sunucuda Telegram kurulu değil.',
  },
  telegram_not_yours: {
    en: "This Telegram account isn't linked to that task.",
    tr: 'Bu Telegram hesabı o göreve bağlı değil.',
  },
} satisfies Phrases;
