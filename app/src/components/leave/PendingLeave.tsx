import type { ReactNode } from 'react';

export function PendingLeave(): ReactNode {
  return null;
}
