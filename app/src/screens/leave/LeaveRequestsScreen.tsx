import type { ReactNode } from 'react';

export function LeaveRequestsScreen(): ReactNode {
  return null;
}
