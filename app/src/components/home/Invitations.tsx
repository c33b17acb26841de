import type { ReactNode } from 'react';
import { AlertsInvitation } from '../reminders/AlertsInvitation';

/** Things worth doing once, which can be put off. */
export function Invitations(): ReactNode {
  return <AlertsInvitation />;
}
