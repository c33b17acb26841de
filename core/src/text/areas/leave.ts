import type { Phrases, Refusals } from '../phrases';

export const leave = { title: { en: 'Leave', tr: 'İzin' } } satisfies Phrases;

export const leaveRefusals = {} satisfies Refusals;
