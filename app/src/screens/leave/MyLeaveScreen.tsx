import type { ReactNode } from 'react';

export function MyLeaveScreen(): ReactNode {
  return null;
}
