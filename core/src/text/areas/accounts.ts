import type { Phrases } from './phrases';

export const accounts = {
  tagline: { en: 'The day’s work, like clockwork.', tr: 'Günün işleri tıkır tıkır.' },
  forStaff: { en: 'Were you given a username?', tr: 'Size kullanıcı adı mı verildi?' },
  forOwners: {
    en: 'Own a business, or coach people? Start free.',
    tr: 'İşletme sahibi ya da koç musunuz? Ücretsiz başlayın.',
  },
  google: { en: 'Continue with Google', tr: 'Google ile devam et' },
  apple: { en: 'Continue with Apple', tr: 'Apple ile devam et' },
  providerFailed: {
    en: "Signing in didn't work. Please try again.",
    tr: 'Giriş yapılamadı. Lütfen tekrar deneyin.',
  },
  staffSignIn: { en: 'Staff sign-in', tr: 'Personel girişi' },
  staffHelp: {
    en: 'Use what your manager gave you.',
    tr: 'Yöneticinizin verdiği bilgileri kullanın.',
  },
  username: { en: 'Username', tr: 'Kullanıcı adı' },
  password: { en: 'Password', tr: 'Şifre' },
  workspaceCode: { en: 'Workspace code', tr: 'İşyeri kodu' },
  workspaceCodeHelp: {
    en: 'It is in the sign-in details from your manager.',
    tr: 'Yöneticinizin gönderdiği giriş bilgilerinde yazar.',
  },
  clearCode: { en: 'Clear the code', tr: 'Kodu sil' },
  codeMayBeWrong: {
    en: 'If it is right, the code below may belong to another workspace. Check it, or clear it.',
    tr: 'Şifreniz doğruysa aşağıdaki kod başka bir işyerine ait olabilir. Kontrol edin ya da silin.',
  },
  openInApp: { en: 'Have the app? Open it', tr: 'Uygulama yüklüyse orada aç' },
  signIn: { en: 'Sign in', tr: 'Giriş yap' },
  signOut: { en: 'Sign out', tr: 'Çıkış yap' },
  signOutTitle: { en: 'Sign out?', tr: 'Çıkış yapılsın mı?' },
  signOutYes: { en: 'Yes, sign out', tr: 'Evet, çıkış yap' },
  signOutHelp: {
    en: 'Reminders will stop on this phone.',
    tr: 'Bu telefona artık hatırlatma gelmez.',
  },
  leftUnsent: {
    en: {
      one: '1 thing you did was not sent. Tell your manager.',
      other: '%{count} things you did were not sent. Tell your manager.',
    },
    tr: '%{count} işleminiz gönderilemedi. Yöneticinize haber verin.',
  },
  signOutUnsent: {
    en: {
      one: "1 thing you did hasn't been sent yet. It stays on this phone and is sent when you sign in here again.",
      other:
        "%{count} things you did haven't been sent yet. They stay on this phone and are sent when you sign in here again.",
    },
    tr: '%{count} işleminiz henüz gönderilmedi. Bu telefonda saklanır ve yeniden giriş yaptığınızda gönderilir.',
  },
  changePassword: { en: 'Change password', tr: 'Şifreyi değiştir' },
  changePasswordHelp: {
    en: 'You stay signed in here, and are signed out everywhere else.',
    tr: 'Burada oturumunuz açık kalır, diğer cihazlarda kapanır.',
  },
  currentPassword: { en: 'Current password', tr: 'Şimdiki şifre' },
  currentPasswordHelp: {
    en: 'If you have forgotten it, ask your manager to reset it.',
    tr: 'Unuttuysanız yöneticinizden sıfırlamasını isteyin.',
  },
  newPassword: { en: 'New password', tr: 'Yeni şifre' },
  samePassword: {
    en: 'Choose one that differs from the current password.',
    tr: 'Şimdikinden farklı bir şifre seçin.',
  },
  ownPassword: { en: 'Choose your own password', tr: 'Kendi şifrenizi belirleyin' },
  ownPasswordHelp: {
    en: 'Your manager knows the one you have now.',
    tr: 'Yöneticiniz şimdiki şifrenizi biliyor.',
  },
  workspaces: { en: 'Your workspaces', tr: 'İşyerleriniz' },
  switchWorkspace: { en: 'Switch workspace', tr: 'İşyeri değiştir' },
  noWorkspace: { en: 'Welcome to Tıkır', tr: "Tıkır'a hoş geldiniz" },
  noWorkspaceHelp: {
    en: 'Create a workspace for your shop, your branch or your clients.',
    tr: 'Dükkânınız, şubeniz ya da danışanlarınız için bir işyeri oluşturun.',
  },
  newWorkspace: { en: 'New workspace', tr: 'Yeni işyeri' },
  createWorkspace: { en: 'Create workspace', tr: 'İşyerini oluştur' },
  ownerJoins: {
    en: '%{name} will own this workspace and manage it with you.',
    tr: 'Bu işyerinin sahibi %{name} olacak; onu birlikte yöneteceksiniz.',
  },
  deactivatedIn: {
    en: '%{name}: your account there was disabled by your manager.',
    tr: '%{name}: oradaki hesabınız yöneticiniz tarafından devre dışı bırakıldı.',
  },
  workspaceWasDeleted: { en: '%{name} has been deleted.', tr: '%{name} silindi.' },
  workspaceSettings: { en: 'Workspace settings', tr: 'İşyeri ayarları' },
  workspaceSettingsHelp: {
    en: 'Name, summary time, day start',
    tr: 'Ad, özet saati, gün başlangıcı',
  },
  workspaceName: { en: 'Name', tr: 'Ad' },
  workspaceNameExample: { en: 'Such as Kadıköy Branch', tr: 'Örneğin Kadıköy Şubesi' },
  whoFor: { en: 'Who is it for?', tr: 'Kimler kullanacak?' },
  staff: { en: 'Staff', tr: 'Çalışanlar' },
  clients: { en: 'Clients', tr: 'Danışanlar' },
  withHours: {
    en: 'Tasks, with a time clock, a schedule and leave.',
    tr: 'Görevlerin yanında mesai, vardiya planı ve izin de olur.',
  },
  withoutHours: {
    en: 'For a coach or a dietitian: no time clock, schedule or leave.',
    tr: 'Koçlar ve diyetisyenler için: mesai, vardiya planı ve izin olmaz.',
  },
  timeZone: { en: 'Time zone', tr: 'Saat dilimi' },
  language: { en: 'Language', tr: 'Dil' },
  workspaceLanguageHelp: {
    en: 'For messages to new people. Everyone then chooses their own.',
    tr: 'Yeni kişilere giden mesajlar için. Sonra herkes kendi dilini seçer.',
  },
  tr: { en: 'Türkçe', tr: 'Türkçe' },
  en: { en: 'English', tr: 'English' },
  lateGrace: { en: 'Minutes allowed before a start is late', tr: 'Geç kalma payı (dakika)' },
  closesAt: {
    en: 'When do you close? (optional)',
    tr: 'Saat kaçta kapatıyorsunuz? (isteğe bağlı)',
  },
  closesAtHelp: {
    en: 'It matters most if you close after midnight.',
    tr: 'Özellikle gece yarısından sonra kapatıyorsanız önemli.',
  },
  closingMeans: {
    en: 'Tasks start afresh at %{dayStartsAt}, and your summary comes at %{summaryTime}.',
    tr: 'Görevlerin yenilenme saati %{dayStartsAt}, özetinizin saati %{summaryTime} olur.',
  },
  movesTodayTitle: { en: "Change today's date?", tr: 'Bugünün tarihi değişsin mi?' },
  movesTodayOn: {
    en: "With these settings it is already %{day}. Today's unfinished daily tasks will count as missed.",
    tr: 'Bu ayarlarla tarih %{day} olur. Bugünün bitmemiş günlük görevleri kaçırılmış sayılır.',
  },
  movesTodayBack: {
    en: "With these settings it is still %{day}. That day's unfinished tasks will open again.",
    tr: 'Bu ayarlarla tarih hâlâ %{day}. O günün bitmemiş görevleri yeniden açılır.',
  },
  movesTodayYes: { en: 'Change the date', tr: 'Tarihi değiştir' },
  summaryTime: { en: 'Summary time', tr: 'Özet saati' },
  summaryTimeHelp: {
    en: 'Managers then get one message saying whose tasks are still open.',
    tr: 'Bu saatte yöneticilere, kimin görevi kaldığını bildiren tek bir mesaj gelir.',
  },
  dayStartsAt: { en: 'A new day starts at', tr: 'Yeni günün başladığı saat' },
  dayStartsAtHelp: {
    en: 'If you close after midnight, choose a later time. With 04:00, Saturday 01:30 still counts as Friday.',
    tr: 'Gece yarısından sonra kapatıyorsanız daha geç bir saat seçin. 04:00 seçilirse cumartesi 01:30 hâlâ cuma sayılır.',
  },
} satisfies Phrases;

export const accountRefusals = {
  not_signed_in: { en: 'Please sign in again.', tr: 'Lütfen yeniden giriş yapın.' },
  wrong_credentials: {
    en: 'Username or password incorrect.',
    tr: 'Kullanıcı adı veya şifre hatalı.',
  },
  identity_rejected: {
    en: "That sign-in couldn't be confirmed. Please try again.",
    tr: 'Giriş doğrulanamadı. Lütfen tekrar deneyin.',
  },
  provider_off: {
    en: 'This way of signing in is not set up on this server.',
    tr: 'Bu giriş yöntemi bu sunucuda açık değil.',
  },
  provider_unreachable: {
    en: "The sign-in service can't be reached. Please try again shortly.",
    tr: 'Giriş hizmetine ulaşılamıyor. Lütfen biraz sonra tekrar deneyin.',
  },
  account_disabled: {
    en: 'Account disabled by your manager.',
    tr: 'Hesabınız yöneticiniz tarafından devre dışı bırakıldı.',
  },
  managers_only: { en: 'Only a manager can do this.', tr: 'Bunu yalnızca bir yönetici yapabilir.' },
  own_password_first: {
    en: 'Choose your own password first, under More.',
    tr: 'Önce Diğer bölümünden kendi şifrenizi belirleyin.',
  },
  workspace_missing: {
    en: "Send the workspace's id in the X-Workspace-Id header.",
    tr: 'İşyerinin kimliğini X-Workspace-Id başlığında gönderin.',
  },
  workspace_not_found: {
    en: "This workspace isn't one of yours.",
    tr: 'Bu işyeri sizin işyerlerinizden biri değil.',
  },
  workspace_required: { en: 'Enter your workspace code too.', tr: 'İşyeri kodunuzu da girin.' },
  unknown_code: {
    en: 'No workspace has this code. Check it, or leave it empty.',
    tr: 'Bu koda ait bir işyeri yok. Kodu kontrol edin ya da boş bırakın.',
  },
  too_many_sign_ins: {
    en: 'Too many failed sign-ins: the limit is 10 in 15 minutes. Try again later.',
    tr: 'Çok fazla hatalı giriş: 15 dakikada en fazla 10 deneme yapılabilir. Biraz sonra tekrar deneyin.',
  },
  wrong_password: { en: "This isn't your current password.", tr: 'Şimdiki şifreniz bu değil.' },
  too_many_guesses: {
    en: 'Too many wrong passwords: the limit is 10 in 15 minutes. Try again later.',
    tr: 'Çok fazla hatalı şifre: 15 dakikada en fazla 10 deneme yapılabilir. Biraz sonra tekrar deneyin.',
  },
  action_id_too_long: {
    en: 'An Idempotency-Key can be at most 200 characters.',
    tr: 'Idempotency-Key en fazla 200 karakter olabilir.',
  },
  action_id_reused: {
    en: 'This was already saved, without your last changes. Go back to see it.',
    tr: 'Bu zaten kaydedilmişti, ama son değişiklikleriniz olmadan. Görmek için geri dönün.',
  },
} satisfies Phrases;
