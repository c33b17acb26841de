import type { ReactNode } from 'react';

export function UnreadAnnouncements(): ReactNode {
  return null;
}
