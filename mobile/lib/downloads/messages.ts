import type { Pack } from '@sentier/core/api/maps';
import { PACK_CAP_BYTES } from '@sentier/core/map/pack';
import { ApiFailure } from '../api/failure';
import { i18n } from '../i18n';
import { explain } from '../api/explain';
import { sizeText } from '../i18n/units';
import { PackFailure } from './fetchPack';
import type { NoMapReason } from './storedRoute';

export function failureText(error: unknown): string {
  if (error instanceof ApiFailure) return explain(error);
  if (!(error instanceof PackFailure)) return i18n.t('downloads.failure.storage');
  const { detail } = error;
  if (detail.reason === 'no_space') {
    const sizes = { needed: sizeText(detail.neededBytes), free: sizeText(detail.freeBytes) };
    return i18n.t('downloads.failure.no_space', sizes);
  }
  return i18n.t(`downloads.failure.${detail.reason}`, { cap: sizeText(PACK_CAP_BYTES) });
}

/** What a walker should know about a map that is missing or less detailed than usual. */
export function mapCaveat(map: Pack | NoMapReason): string | null {
  if (typeof map === 'string') return i18n.t(`downloads.gap.${map}`);
  return map.reduced
    ? i18n.t('downloads.reduced', { cap: sizeText(PACK_CAP_BYTES), zoom: map.maxZoom })
    : null;
}
