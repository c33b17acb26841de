import type { Phrases } from './phrases';

export const tasks = {
  all: { en: 'Edit tasks', tr: 'Görevleri düzenle' },
  add: { en: 'Add a task', tr: 'Görev ekle' },
  first: { en: 'Add your first task.', tr: 'İlk görevinizi ekleyin.' },
  firstHelp: {
    en: 'Write your own, or pick a ready-made list.',
    tr: 'Kendiniz yazın ya da hazır bir liste seçin.',
  },
  reorder: { en: 'Reorder', tr: 'Sırala' },
  moveUp: { en: 'Move up: %{title}', tr: 'Yukarı taşı: %{title}' },
  moveDown: { en: 'Move down: %{title}', tr: 'Aşağı taşı: %{title}' },
  newTask: { en: 'New task', tr: 'Yeni görev' },
  editTask: { en: 'Edit task', tr: 'Görevi düzenle' },
  what: { en: 'What needs doing?', tr: 'Ne yapılacak?' },
  whatExample: { en: 'Such as “Close the till”', tr: 'Örneğin “Kasayı kapat”' },
  howOften: { en: 'How often?', tr: 'Ne sıklıkla?' },
  daily: { en: 'Daily', tr: 'Günlük' },
  weekly: { en: 'Weekly', tr: 'Haftalık' },
  monthly: { en: 'Monthly', tr: 'Aylık' },
  once: { en: 'Once', tr: 'Tek sefer' },
  weekday: { en: 'On which day?', tr: 'Hangi gün?' },
  monthDay: { en: 'Day of the month', tr: 'Ayın kaçında?' },
  monthDayHelp: {
    en: 'In a shorter month it is due on the last day.',
    tr: 'Daha kısa aylarda ayın son günü geçerli olur.',
  },
  dueDate: { en: 'Date', tr: 'Tarih' },
  who: { en: 'Who does it?', tr: 'Kim yapacak?' },
  onShift: { en: 'Whoever is on shift', tr: 'Vardiyada kim varsa' },
  onShiftHelp: {
    en: 'Whoever is scheduled or clocked in at the reminder time.',
    tr: 'Hatırlatma saatinde planda olan ya da mesaisi açık olan kişiler.',
  },
  team: { en: 'Everyone', tr: 'Herkes' },
  teamHelp: { en: 'Also those who join later.', tr: 'Sonradan katılanlar da dahil.' },
  completion: { en: 'Is one person enough?', tr: 'Bir kişinin yapması yeterli mi?' },
  anyone: { en: 'One person is enough', tr: 'Bir kişinin yapması yeterli' },
  anyoneHelp: {
    en: 'The first tick finishes it for all, and they see who did it.',
    tr: 'Biri işaretleyince herkes için biter; kimin yaptığı görünür.',
  },
  everyone: { en: 'Each person does it', tr: 'Herkes ayrı ayrı yapar' },
  everyoneHelp: {
    en: "Nobody sees another's name, tick or note.",
    tr: 'Kimse diğerinin adını, işaretini ya da notunu görmez.',
  },
  remindWhen: { en: "Remind them if it isn't done", tr: 'Yapılmazsa hatırlat' },
  reminderTime: { en: 'Reminder time', tr: 'Hatırlatma saati' },
  noReminder: { en: 'No reminder', tr: 'Hatırlatma yok' },
  addTime: { en: 'Add another time', tr: 'Başka saat ekle' },
  anotherTime: { en: 'Time %{place}', tr: '%{place}. saat' },
  removeTime: { en: 'Remove time %{place}', tr: '%{place}. saati kaldır' },
  taskForEachTime: {
    en: 'This makes %{count} tasks: at %{times}.',
    tr: '%{count} ayrı görev oluşur: %{times}.',
  },
  smallHours: {
    en: "%{time} is early on the task's own day: Monday's rings in the night from Sunday. If you close after midnight, move the start of the day in the settings.",
    tr: '%{time} görevin kendi gününün başıdır: pazartesinin görevi pazarı pazartesiye bağlayan gece çalar. Gece yarısından sonra kapatıyorsanız ayarlardan günün başlangıcını değiştirin.',
  },
  afterMidnight: {
    en: "%{time} is after midnight, at the day's end: Monday's rings early on Tuesday.",
    tr: '%{time} gece yarısından sonra, günün sonundadır: pazartesinin görevi salı sabaha karşı çalar.',
  },
  followUp: { en: "Tell me if it still isn't done", tr: 'Hâlâ yapılmadıysa bana haber ver' },
  noFollowUp: { en: 'No', tr: 'Hayır' },
  followUpAfter: { en: 'After %{minutes} min', tr: '%{minutes} dk sonra' },
  followUpOnlyInApp: {
    en: 'You would see this only when you open Tıkır.',
    tr: 'Bunu ancak Tıkır’ı açtığınızda görürsünüz.',
  },
  moreOptions: { en: 'More options', tr: 'Diğer seçenekler' },
  description: { en: 'Description', tr: 'Açıklama' },
  list: { en: 'List', tr: 'Liste' },
  listExample: { en: 'Such as Opening or Closing', tr: 'Örneğin Açılış ya da Kapanış' },
  weekdays: { en: 'On these days', tr: 'Şu günlerde' },
  requireNote: { en: 'Needs a note', tr: 'Not zorunlu' },
  requireNoteHelp: { en: "It can't be ticked without one.", tr: 'Not yazmadan işaretlenemez.' },
  reading: { en: 'Asks for a number', tr: 'Sayı ister' },
  readingHelp: { en: 'Such as a temperature or a weight.', tr: 'Örneğin sıcaklık ya da kilo.' },
  unit: { en: 'Unit', tr: 'Birim' },
  range: { en: 'Unit and allowed range', tr: 'Birim ve uygun aralık' },
  rangeHelp: {
    en: 'The range is optional. You are told of a number outside it.',
    tr: 'Aralık isteğe bağlıdır. Dışına çıkan sayı size bildirilir.',
  },
  lowest: { en: 'Lowest', tr: 'En düşük' },
  highest: { en: 'Highest', tr: 'En yüksek' },
  unitNeeded: { en: 'Write the unit, such as °C or kg.', tr: 'Birimi yazın, örneğin °C ya da kg.' },
  rangeBackwards: {
    en: "The lowest can't be above the highest.",
    tr: 'En düşük değer en yüksekten büyük olamaz.',
  },
  duplicate: { en: 'Duplicate', tr: 'Kopyasını oluştur' },
  deleteTask: { en: 'Delete the task', tr: 'Görevi sil' },
  deleteTitle: { en: 'Delete “%{title}”?', tr: '“%{title}” silinsin mi?' },
  deleteHelp: {
    en: 'It stops now. Its past stays in the reports.',
    tr: 'Görev hemen durur. Geçmişi raporlarda kalır.',
  },
  everyDay: { en: 'Every day', tr: 'Her gün' },
  everyWeekday: { en: 'Every %{days}', tr: 'Her %{days}' },
  everyMonth: { en: 'Every month on day %{day}', tr: 'Her ayın %{day}. günü' },
  onceOn: { en: 'Once, on %{day}', tr: 'Tek sefer, %{day}' },
  reminded: {
    en: {
      one: "%{names} is reminded at %{time} if it isn't done.",
      other: "%{names} are reminded at %{time} if it isn't done.",
    },
    tr: '%{names} yapacak. Yapılmazsa hatırlatma saati: %{time}.',
  },
  followUpAt: {
    en: 'If it is still open at %{time}, it rings again and you are told.',
    tr: 'Saat %{time} olduğunda hâlâ açıksa yeniden çalar ve size haber verilir.',
  },
  notReminded: {
    en: { one: '%{names} has it, with no reminder.', other: '%{names} have it, with no reminder.' },
    tr: '%{names} için, hatırlatmasız.',
  },
  firstDue: { en: 'First due %{day}.', tr: 'İlk kez %{day} yapılacak.' },
  nextDue: { en: 'Next due %{day}.', tr: 'Sıradaki: %{day}.' },
  alreadyOverdue: {
    en: 'It was due %{day}, and is still owed.',
    tr: 'Son günü %{day} idi, hâlâ bekleniyor.',
  },
  nothingDue: { en: 'Nothing more is due.', tr: 'Yapılacak başka bir şey kalmadı.' },
  askedAgain: {
    en: 'It was done before, and is asked for again.',
    tr: 'Daha önce yapılmıştı, yeniden istenecek.',
  },
  sharedLater: {
    en: 'One person is enough from next time. This time each does their own, so what they wrote stays private.',
    tr: 'Bir kişinin yapması bir sonraki seferden itibaren yeterli olur. Yazılanlar gizli kalsın diye bu sefer herkes ayrı yapar.',
  },
  noRing: { en: 'No reminder will ring.', tr: 'Hatırlatma çalmayacak.' },
  noRingToday: { en: 'No reminder will ring today.', tr: 'Bugün hatırlatma çalmayacak.' },
  nobodyOnShiftThen: {
    en: 'Nobody is scheduled %{day} at %{time}. It rings only for someone who is clocked in then.',
    tr: 'Planda %{day} %{time} için kimse yok. Yalnızca o sırada mesaisi açık olan biri varsa çalar.',
  },
  nextRing: {
    en: 'Next reminder: %{day} at %{time}, for %{names}.',
    tr: 'Sıradaki hatırlatma: %{day} %{time}, %{names} için.',
  },
  onlyInApp: {
    en: '%{names} would see it only in the app: no phone alerts and no Telegram yet.',
    tr: '%{names} bunu yalnızca uygulamada görür: telefon bildirimi de Telegram da henüz açık değil.',
  },
  notPickedUp: {
    en: 'Not on the phone yet for %{names}. A phone picks it up when the app is next opened.',
    tr: 'Henüz telefonuna ulaşmayanlar: %{names}. Uygulama açılınca ulaşır.',
  },
} satisfies Phrases;

export const taskRefusals = {
  date_in_past: {
    en: 'That date has passed. Choose today or later.',
    tr: 'Bu tarih geçti. Bugünü ya da sonrasını seçin.',
  },
  unknown_assignee: {
    en: 'Choose active people from this workspace.',
    tr: 'Bu işyerindeki etkin kişilerden seçin.',
  },
  shift_needs_time: {
    en: 'Choose a reminder time. It decides whose shift the task is in.',
    tr: 'Bir hatırlatma saati seçin. Görevin hangi vardiyaya düştüğünü o belirler.',
  },
  clients_share_nothing: {
    en: "Clients can't share a task: each does their own.",
    tr: 'Danışanlar görev paylaşamaz: herkes kendi görevini yapar.',
  },
  clients_have_no_shifts: {
    en: 'Clients have no shifts. Choose people, or everyone.',
    tr: 'Danışanların vardiyası yoktur. Kişileri ya da herkesi seçin.',
  },
  too_many_assignments: {
    en: 'A workspace can have at most 100,000 pairs of task and person. Give some tasks to fewer people.',
    tr: 'Bir işyerinde en fazla 100.000 görev–kişi eşleşmesi olabilir. Bazı görevleri daha az kişiye verin.',
  },
  too_many_tasks: {
    en: 'A workspace can have at most 2,000 tasks. Delete some that you no longer need.',
    tr: 'Bir işyerinde en fazla 2.000 görev olabilir. Artık gerekmeyenleri silin.',
  },
} satisfies Phrases;
