import type { Phrases, Refusals } from '../phrases';

export const branches = {} satisfies Phrases;

export const branchRefusals = {} satisfies Refusals;
