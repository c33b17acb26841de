import type { Phrases } from './phrases';

export const members = {
  manager: { en: 'Manager', tr: 'Yönetici' },
  employee: { en: 'Employee', tr: 'Çalışan' },
  coach: { en: 'Coach', tr: 'Koç' },
  client: { en: 'Client', tr: 'Danışan' },
  managerHelp: {
    en: "Sets tasks, and sees everyone's records.",
    tr: 'Görev verir, herkesin kayıtlarını görür.',
  },
  employeeHelp: { en: 'Sees only their own tasks.', tr: 'Yalnızca kendi görevlerini görür.' },
  deactivated: { en: 'Deactivated', tr: 'Devre dışı' },
  search: { en: 'Search the team', tr: 'Ekipte ara' },
  add: { en: 'Add a person', tr: 'Kişi ekle' },
  edit: { en: 'Edit person', tr: 'Kişiyi düzenle' },
  alone: { en: 'Just you so far', tr: 'Şimdilik yalnızca siz varsınız' },
  aloneHelp: {
    en: "Add your staff or clients. They don't register: you give them a username and password.",
    tr: 'Çalışanlarınızı ya da danışanlarınızı ekleyin. Kayıt olmaları gerekmez; kullanıcı adını ve şifreyi siz verirsiniz.',
  },
  displayName: { en: 'Name', tr: 'Ad soyad' },
  usernameHelp: {
    en: 'They sign in with this, such as deniz.k',
    tr: 'Bununla giriş yapacak, örneğin deniz.k',
  },
  temporaryPassword: { en: 'Temporary password', tr: 'Geçici şifre' },
  passwordHelp: { en: 'At least 8 characters.', tr: 'En az 8 karakter.' },
  temporaryPasswordHelp: {
    en: 'Keep the suggestion, or type your own of at least 8 characters.',
    tr: 'Önerileni kullanın ya da en az 8 karakterlik bir şifre yazın.',
  },
  role: { en: 'Role', tr: 'Rol' },
  deactivate: { en: 'Deactivate', tr: 'Devre dışı bırak' },
  deactivateTitle: { en: 'Deactivate %{name}?', tr: '%{name} devre dışı bırakılsın mı?' },
  deactivateHelp: {
    en: 'They can no longer open this workspace, and get no more of its tasks. Their history is kept.',
    tr: 'Artık bu işyerine giremez ve burada görev almaz. Geçmiş kayıtları saklanır.',
  },
  wasDeactivated: { en: '%{name} has been deactivated.', tr: '%{name} devre dışı bırakıldı.' },
  deactivateYes: { en: 'Yes, deactivate', tr: 'Evet, devre dışı bırak' },
  reactivate: { en: 'Reactivate', tr: 'Yeniden etkinleştir' },
  added: { en: '%{name} is on the team.', tr: '%{name} ekibe eklendi.' },
  signInDetails: { en: 'Sign-in details', tr: 'Giriş bilgileri' },
  shareDetails: { en: 'Share sign-in details', tr: 'Giriş bilgilerini paylaş' },
  detailsHelp: { en: 'Username and workspace code', tr: 'Kullanıcı adı ve işyeri kodu' },
  detailsGreeting: {
    en: 'Hello %{name}. Here are your Tıkır sign-in details for %{workspace}. Open the link, or tap “%{button}” in the app.',
    tr: 'Merhaba %{name}. %{workspace} için Tıkır giriş bilgileriniz aşağıda. Bağlantıyı açın ya da uygulamada “%{button}” düğmesine dokunun.',
  },
  signInLink: { en: 'Sign-in link', tr: 'Giriş bağlantısı' },
  passwordShownOnce: {
    en: "Share these now: the password won't be shown again.",
    tr: 'Bilgileri şimdi paylaşın; şifre bir daha gösterilmez.',
  },
  passwordNotShown: {
    en: "A password can't be shown. If they have forgotten theirs, reset it.",
    tr: 'Şifre gösterilemez. Unuttuysa şifresini sıfırlayın.',
  },
  resetPassword: { en: 'Reset password', tr: 'Şifreyi sıfırla' },
  resetPasswordHelp: { en: 'If they have forgotten it', tr: 'Şifresini unuttuysa' },
  resetWarning: {
    en: 'Their old password stops working, and they are signed out on every device.',
    tr: 'Eski şifresi geçersiz olur ve bütün cihazlarda oturumu kapanır.',
  },
  passwordReset: { en: 'The password has been reset.', tr: 'Şifre sıfırlandı.' },
} satisfies Phrases;

export const memberRefusals = {
  username_taken: {
    en: 'Someone in this workspace has that username. Choose another.',
    tr: 'Bu kullanıcı adı bu işyerinde kullanılıyor. Başka bir ad seçin.',
  },
  too_many_members: {
    en: 'A workspace can have at most 1,000 people.',
    tr: 'Bir işyerinde en fazla 1.000 kişi olabilir.',
  },
  creator_stays: {
    en: 'Whoever created the workspace stays one of its managers.',
    tr: 'İşyerini oluşturan kişi yönetici olarak kalır.',
  },
  last_manager: {
    en: 'A workspace needs at least one active manager.',
    tr: 'İşyerinde en az bir etkin yönetici olmalı.',
  },
  owner_has_no_password: {
    en: 'This person signs in with Google or Apple, and has no username or password.',
    tr: 'Bu kişi Google ya da Apple ile giriş yapıyor; kullanıcı adı ve şifresi olmaz.',
  },
  reset_needs_all_workspaces: {
    en: "Only someone who manages all of this person's workspaces can reset their password.",
    tr: 'Bu kişinin şifresini yalnızca onun bütün işyerlerini yöneten biri sıfırlayabilir.',
  },
  reset_own_password: {
    en: 'Change your own password under More, with your current one.',
    tr: 'Kendi şifrenizi Diğer bölümünden, şimdiki şifrenizi girerek değiştirin.',
  },
  account_deleted: {
    en: 'This person has deleted their account. Add them as a new person.',
    tr: 'Bu kişi hesabını sildi. Onu yeni bir kişi olarak ekleyin.',
  },
} satisfies Phrases;
