import type { Phrases, Refusals } from '../phrases';

export const leave = {
  title: { en: 'Leave', tr: 'İzin' },
  annual: { en: 'Annual leave', tr: 'Yıllık izin' },
  sick: { en: 'Sick leave', tr: 'Hastalık izni' },
  personal: { en: 'Personal leave', tr: 'Mazeret izni' },
  days: { en: { one: '1 day', other: '%{count} days' }, tr: '%{count} gün' },
  because: { en: 'Reason: %{reason}', tr: 'Nedeni: %{reason}' },
  requestedTitle: {
    en: '%{workspace}: %{name} asks for leave',
    tr: '%{workspace}: %{name} izin istiyor',
  },
  approvedTitle: {
    en: '%{workspace}: your leave is approved',
    tr: '%{workspace}: izniniz onaylandı',
  },
  declinedTitle: {
    en: '%{workspace}: your leave request was declined',
    tr: '%{workspace}: izin talebiniz reddedildi',
  },
} satisfies Phrases;

export const leaveRefusals = {
  leave_overlaps: {
    status: 409,
    en: 'Some of these days overlap your pending or approved leave. Choose other days.',
    tr: 'Bu günler, onay bekleyen ya da onaylanmış bir izninizle çakışıyor. Başka günler seçin.',
  },
  leave_already_decided: {
    status: 409,
    en: 'A manager has already decided on this request.',
    tr: 'Bir yönetici bu talebi zaten yanıtladı.',
  },
  leave_already_cancelled: {
    status: 409,
    en: 'This request has been cancelled.',
    tr: 'Bu talep iptal edilmiş.',
  },
} satisfies Refusals;
