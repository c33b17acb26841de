import type { Phrases } from './phrases';

export const branches = {
  addFrom: { en: 'Add from another branch', tr: 'Başka şubeden ekle' },
  addFromHelp: {
    en: 'They keep one login, and switch branches with one tap.',
    tr: 'Aynı hesabı kullanır; şubeler arasında tek dokunuşla geçer.',
  },
  search: { en: 'Search by name or branch', tr: 'Ad ya da şube ara' },
  addHere: { en: 'Add to this workspace', tr: 'Bu işyerine ekle' },
  nobodyToAdd: { en: 'Nobody to add', tr: 'Eklenecek kimse yok' },
  nobodyToAddHelp: {
    en: 'Everyone in the other workspaces that you manage is already here.',
    tr: 'Yönettiğiniz diğer işyerlerindeki herkes zaten burada.',
  },

  deleteWorkspace: { en: 'Delete workspace', tr: 'İşyerini sil' },
  deleteWorkspaceTitle: { en: 'Delete %{name}?', tr: '%{name} silinsin mi?' },
  deleteWorkspaceHelp: {
    en: "Its tasks, hours, leave and reports are deleted for everyone, and so are the logins of staff who work only here. This can't be undone.",
    tr: 'Görevler, mesai kayıtları, izinler ve raporlar herkes için silinir. Yalnızca burada çalışan personelin hesapları da silinir. Bu işlem geri alınamaz.',
  },
  ownLoginGoes: {
    en: 'Your own login is deleted too.',
    tr: 'Sizin hesabınız da silinir.',
  },
  typeName: { en: "Type the workspace's name", tr: 'İşyerinin adını yazın' },
  otherName: {
    en: "This isn't the workspace's name. Type it letter for letter.",
    tr: 'İşyerinin adı bu değil. Harfi harfine yazın.',
  },
  deleteForGood: { en: 'Delete for good', tr: 'Kalıcı olarak sil' },
  workspaceDeleted: { en: 'Workspace deleted', tr: 'İşyeri silindi' },

  deleteAccount: { en: 'Delete my account', tr: 'Hesabımı sil' },
  deleteAccountTitle: { en: 'Delete your account?', tr: 'Hesabınız silinsin mi?' },
  deleteAccountHelp: {
    en: "You are signed out on every device, and Tıkır forgets your Google or Apple sign-in. This can't be undone.",
    tr: 'Bütün cihazlarda oturumunuz kapanır ve Tıkır, Google ya da Apple girişinizi unutur. Bu işlem geri alınamaz.',
  },
  workspacesStay: {
    en: 'Your workspaces go on with their other managers. Your name stays in their records, on the work that you did.',
    tr: 'İşyerleriniz diğer yöneticileriyle devam eder. Adınız, yaptığınız işlerin kayıtlarında kalır.',
  },
  handOverFirst: {
    en: {
      one: 'Only you run the workspace below. First open it and make someone else its manager or coach, or delete it.',
      other:
        'Only you run these workspaces. For each, first make someone else its manager or coach, or delete it.',
    },
    tr: {
      one: 'Aşağıdakini yalnızca siz yönetiyorsunuz. Önce onu açıp başka birini yönetici ya da koç yapın veya onu silin.',
      other:
        'Bunları yalnızca siz yönetiyorsunuz. Önce her birinde başka birini yönetici ya da koç yapın veya onu silin.',
    },
  },
  deleteAccountYes: { en: 'Yes, delete my account', tr: 'Evet, hesabımı sil' },
  accountDeleted: { en: 'Your account has been deleted.', tr: 'Hesabınız silindi.' },
} satisfies Phrases;

export const branchRefusals = {
  their_password_first: {
    en: 'They can be added once they have replaced their temporary password.',
    tr: 'Geçici şifresini değiştirdikten sonra eklenebilir.',
  },
  already_member: {
    en: 'This person is already in this workspace.',
    tr: 'Bu kişi zaten bu işyerinde.',
  },
  creator_deletes: {
    en: 'Only the person who created this workspace can delete it.',
    tr: 'Bu işyerini yalnızca onu oluşturan kişi silebilir.',
  },
  too_many_workspaces: {
    en: 'One owner can have at most 1,000 workspaces.',
    tr: 'Bir kişinin en fazla 1.000 işyeri olabilir.',
  },
  only_manager: {
    en: 'You are the only manager of %{name}. First make someone else its manager, or delete it.',
    tr: '%{name} işyerinin tek yöneticisi sizsiniz. Önce başka birini yönetici yapın ya da işyerini silin.',
  },
  staff_account_stays: {
    en: 'A staff login belongs to its workspace. Ask your manager to deactivate it.',
    tr: 'Personel hesabı işyerine aittir. Yöneticinizden devre dışı bırakmasını isteyin.',
  },
} satisfies Phrases;
