import type { Phrases, Refusals } from '../phrases';

export const shifts = {} satisfies Phrases;

export const shiftRefusals = {} satisfies Refusals;
