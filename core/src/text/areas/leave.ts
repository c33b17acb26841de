import type { Phrases } from './phrases';

export const leave = {
  sent: { en: 'Request sent', tr: 'Talebiniz gönderildi' },
  mine: { en: 'My leave', tr: 'İzinlerim' },
  annual: { en: 'Annual leave', tr: 'Yıllık izin' },
  sick: { en: 'Sick leave', tr: 'Hastalık izni' },
  personal: { en: 'Personal leave', tr: 'Mazeret izni' },
  days: { en: { one: '1 day', other: '%{count} days' }, tr: '%{count} gün' },
  because: { en: 'Reason: %{reason}', tr: 'Nedeni: %{reason}' },
  pending: { en: 'Pending', tr: 'Onay bekliyor' },
  approved: { en: 'Approved', tr: 'Onaylandı' },
  declined: { en: 'Declined', tr: 'Reddedildi' },
  cancelled: { en: 'Cancelled', tr: 'İptal edildi' },
  none: { en: 'No leave yet', tr: 'Henüz izin talebiniz yok' },
  noneHelp: {
    en: 'Ask for the days you need. The answer will show here.',
    tr: 'İhtiyacınız olan günler için izin isteyin. Yanıtı burada görürsünüz.',
  },
  ask: { en: 'Ask for leave', tr: 'İzin iste' },
  onlyHere: {
    en: 'This is for %{workspace} only. Each branch keeps its own leave.',
    tr: 'Yalnızca %{workspace} için geçerli. Her şubenin izni ayrı tutulur.',
  },
  type: { en: 'Kind of leave', tr: 'İzin türü' },
  from: { en: 'First day', tr: 'İlk gün' },
  to: { en: 'Last day', tr: 'Son gün' },
  note: { en: 'Note (optional)', tr: 'Not (isteğe bağlı)' },
  noteHelp: {
    en: 'Only you and the managers see it.',
    tr: 'Sizden başka yalnızca yöneticiler görür.',
  },
  send: { en: 'Send request', tr: 'Talebi gönder' },
  cancel: { en: 'Cancel request', tr: 'Talebi iptal et' },
  cancelTitle: { en: 'Take this request back?', tr: 'Talep iptal edilsin mi?' },
  confirmCancel: { en: 'Yes, take it back', tr: 'Evet, iptal et' },
  waiting: {
    en: { one: '1 leave request is waiting', other: '%{count} leave requests are waiting' },
    tr: '%{count} izin talebi bekliyor',
  },
  pendingFilter: { en: 'Pending', tr: 'Bekleyen' },
  approvedFilter: { en: 'Approved', tr: 'Onaylanan' },
  allFilter: { en: 'All', tr: 'Tümü' },
  pendingEmpty: { en: 'No requests are waiting', tr: 'Bekleyen talep yok' },
  approvedEmpty: { en: 'No approved leave yet', tr: 'Henüz onaylanan izin yok' },
  allEmpty: { en: 'No requests yet', tr: 'Henüz talep yok' },
  emptyHelp: {
    en: 'You get a message when someone asks for leave.',
    tr: 'Biri izin istediğinde size haber veririz.',
  },
  approve: { en: 'Approve', tr: 'Onayla' },
  decline: { en: 'Decline', tr: 'Reddet' },
  declineTitle: { en: 'Decline this request', tr: 'Talebi reddet' },
  takeBack: { en: 'Cancel leave', tr: 'İzni iptal et' },
  takeBackTitle: { en: 'Cancel this leave', tr: 'Onaylanan izni iptal et' },
  takeBackFrom: { en: 'First day to cancel', tr: 'İptal edilecek ilk gün' },
  staysLeave: { en: 'Stays leave: %{days}', tr: 'İzin olarak kalır: %{days}' },
  allCancelled: { en: 'All of it is cancelled.', tr: 'İznin tamamı iptal edilir.' },
  record: { en: 'Record leave', tr: 'İzin gir' },
  recorded: {
    en: 'Leave recorded. It is under Approved.',
    tr: 'İzin kaydedildi. Onaylanan listesinde.',
  },
  recordHelp: { en: 'Their leave is approved at once.', tr: 'İzin hemen onaylanır.' },
  recordNoteHelp: {
    en: 'Only they and the managers see it.',
    tr: 'Yalnızca kendisi ve yöneticiler görür.',
  },
  reason: { en: 'Reason', tr: 'Nedeni' },
  reasonHelp: { en: 'They will see what you write.', tr: 'İzni isteyen kişi bunu görecek.' },
  requestedTitle: {
    en: '%{workspace}: %{name} asks for leave',
    tr: '%{workspace}: %{name} izin istiyor',
  },
  withdrawnTitle: {
    en: '%{workspace}: %{name} took back a leave request',
    tr: '%{workspace}: %{name} izin talebini geri çekti',
  },
  approvedTitle: {
    en: '%{workspace}: your leave is approved',
    tr: '%{workspace}: izniniz onaylandı',
  },
  declinedTitle: {
    en: '%{workspace}: your leave request was declined',
    tr: '%{workspace}: izin talebiniz reddedildi',
  },
  cancelledTitle: {
    en: '%{workspace}: your leave was cancelled',
    tr: '%{workspace}: izniniz iptal edildi',
  },
} satisfies Phrases;

export const leaveRefusals = {
  leave_overlaps: {
    en: 'Some of these days overlap your pending or approved leave. Choose other days.',
    tr: 'Bu günler, onay bekleyen ya da onaylanmış bir izninizle çakışıyor. Başka günler seçin.',
  },
  their_leave_overlaps: {
    en: 'They have leave, or a waiting request, on some of these days. Answer that request, or choose other days.',
    tr: 'Bu günlerde kişinin izni ya da bekleyen bir talebi var. Talebi yanıtlayın ya da başka günler seçin.',
  },
  leave_ends_earlier: {
    en: 'This leave ends before that day. Choose one of its own days.',
    tr: 'Bu izin o günden önce bitiyor. İznin günlerinden birini seçin.',
  },
  too_many_leave_requests: {
    en: 'You can ask for leave at most 20 times a day. Try again tomorrow.',
    tr: 'Günde en fazla 20 izin talebi gönderebilirsiniz. Yarın yeniden deneyin.',
  },
  leave_already_decided: {
    en: 'A manager has already decided on this request.',
    tr: 'Bir yönetici bu talebi zaten yanıtladı.',
  },
  leave_not_decided: {
    en: "This request hasn't been approved. Decline it instead.",
    tr: 'Bu talep henüz onaylanmadı. İsterseniz reddedebilirsiniz.',
  },
  leave_already_cancelled: {
    en: 'This request has been cancelled.',
    tr: 'Bu talep iptal edilmiş.',
  },
} satisfies Phrases;
