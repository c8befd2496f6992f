import { isUsable, type Fix } from '@sentier/core/activity/track';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { askIfUnanswered, canLocate, useLocationAccess } from '../location/access';
import { signedDegreesText } from '../location/coordinates';
import { receiver } from '../location/receiver';
import { showToast } from '../prompts/toast';
import { useOpenWalk } from './useOpenWalk';

export const EMERGENCY_NUMBER = '112';
/** A walker covers some 70 m in this time. */
const OLD_FIX_MS = 60_000;

/** A fix dated ahead is no more to be trusted than one dated back. */
export const ageMs = (fix: Fix, nowMs: number): number => Math.abs(nowMs - fix.timeMs);
export const isOld = (fix: Fix, nowMs: number): boolean => ageMs(fix, nowMs) > OLD_FIX_MS;

/** The newer fix, unless it is a mast's guess that would replace a good one of the last minute. */
function betterOf(a: Fix | null, b: Fix | null, nowMs = Date.now()): Fix | null {
  if (!a || !b) return a ?? b;
  const [older, newer] = ageMs(a, nowMs) >= ageMs(b, nowMs) ? [a, b] : [b, a];
  return !isUsable(newer) && isUsable(older) && !isOld(older, nowMs) ? older : newer;
}

/** The best position there is, however old: the receiver's, or the open walk's. Never a simulated one. */
export function useEmergencyFix(): Fix | null {
  const access = useLocationAccess();
  const isAllowed = access !== null && canLocate(access);
  const walkFix = useOpenWalk(({ plan, view }) => (plan.simulated ? null : view.position));
  const [ownFix, setOwnFix] = useState<Fix | null>(null);
  useEffect(() => void askIfUnanswered(), []);
  useEffect(
    () =>
      isAllowed ? receiver.watch('emergency', (fix) => setOwnFix((held) => betterOf(held, fix))) : undefined,
    [isAllowed],
  );
  return betterOf(walkFix ?? null, ownFix);
}

/** Short and plain, so that one text message carries it over a weak signal. */
function messageOf(fix: Fix, nowMs: number): string {
  const time = format(fix.timeMs, 'dd/MM HH:mm');
  return [
    i18n.t(isOld(fix, nowMs) ? 'walk.emergency.message.old' : 'walk.emergency.message.current', {
      position: signedDegreesText(fix),
      time,
    }),
    fix.accuracyM && i18n.t('walk.emergency.message.accuracy', { metres: Math.ceil(fix.accuracyM) }),
    fix.ele !== undefined && i18n.t('walk.emergency.message.altitude', { metres: Math.round(fix.ele) }),
  ]
    .filter(Boolean)
    .join(' ');
}

function openOrSay(url: string, failure: string): void {
  Linking.openURL(url).catch(() => showToast({ text: failure, danger: true }));
}

export function callEmergency(): void {
  openOrSay(`tel:${EMERGENCY_NUMBER}`, i18n.t('walk.emergency.callFailed', { number: EMERGENCY_NUMBER }));
}

/** Opens a text message with no recipient yet. */
export function textPosition(fix: Fix): void {
  const body = encodeURIComponent(messageOf(fix, Date.now()));
  openOrSay(`sms:${Platform.OS === 'ios' ? '&' : '?'}body=${body}`, i18n.t('walk.emergency.textFailed'));
}
