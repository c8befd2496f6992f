import { PACK_CAP_BYTES } from '@sentier/core/map/pack';
import { ApiFailure, outageOf } from '../api/failure';
import { i18n } from '../i18n';
import { explain } from '../api/explain';
import { sizeText } from '../i18n/units';
import { PackFailure } from './fetchPack';
import type { NoMapReason, StoredPack } from './storedRoute';
import { willRetry, type Transfer } from './transfers';

export function failureText(transfer: Transfer & { phase: 'failed' }): string {
  const { error } = transfer;
  if (willRetry(transfer)) {
    const cause =
      error instanceof PackFailure ? 'interrupted' : outageOf(error) === 'offline' ? 'no_network' : 'server';
    return i18n.t(`downloads.retrying.${cause}`);
  }
  if (error instanceof ApiFailure) return explain(error);
  if (!(error instanceof PackFailure)) return i18n.t('downloads.failure.storage');
  const { detail } = error;
  if (detail.reason === 'no_space') {
    const sizes = { needed: sizeText(detail.neededBytes), free: sizeText(detail.freeBytes) };
    return i18n.t('downloads.failure.no_space', sizes);
  }
  return i18n.t(`downloads.failure.${detail.reason}`, { cap: sizeText(PACK_CAP_BYTES) });
}

/** What a walker should know about a map that is missing, partial or less detailed than usual. */
export function mapCaveat(map: Omit<StoredPack, 'path'> | NoMapReason): string | null {
  if (typeof map === 'string') return i18n.t(`downloads.gap.${map}`);
  const percent = Math.round((map.coverage ?? 1) * 100);
  const caveats = [
    percent < 100 && i18n.t(percent > 0 ? 'downloads.partial' : 'downloads.elsewhere', { percent }),
    map.reduced && i18n.t('downloads.reduced', { cap: sizeText(PACK_CAP_BYTES), zoom: map.maxZoom }),
  ];
  return caveats.filter(Boolean).join(' ') || null;
}
