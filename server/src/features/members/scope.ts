import { Refusal } from '@tikir/core/contract/refusal';
import type { Caller } from '../accounts/identify';

/** Whose rows a list holds: an employee's own, or for a manager one person's or everyone's. */
export function whoseRows({ member }: Caller, askedFor: string | undefined): string | undefined {
  if (member.role === 'manager') return askedFor;
  if (askedFor && askedFor !== member.id) throw new Refusal('managers_only');
  return member.id;
}
