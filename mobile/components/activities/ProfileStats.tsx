import type { ReactElement } from 'react';

export function ProfileStats(): ReactElement | null {
  return null;
}
