import { LOYALTY_RETURN_URLS } from '@sentier/core/api/loyalty';

/** On Android the end of the loyalty sign-in also arrives as a link. The screen that began it is waiting already. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && path.startsWith(`${LOYALTY_RETURN_URLS.app}?`) ? null : path;
}
