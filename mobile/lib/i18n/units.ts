import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { i18n, language } from '.';

const locale = language === 'fr' ? fr : enGB;
const whole = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
const tenths = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const countText = (value: number): string => whole.format(value);
export const decimalText = (value: number): string => tenths.format(value);
export const heightText = (metres: number): string => `${whole.format(metres)}\u00a0m`;

/** "850 m", "9.4 km", "120 km". */
export function distanceText(metres: number): string {
  if (Math.round(metres) < 1000) return heightText(metres);
  return `${(metres < 100_000 ? tenths : whole).format(metres / 1000)}\u00a0km`;
}

/** "45 min", "2 h", "2 h 05". */
export function durationText(minutes: number): string {
  const total = Math.round(minutes);
  if (total < 60) return `${total}\u00a0min`;
  const hours = `${whole.format(Math.floor(total / 60))}\u00a0h`;
  return total % 60 ? `${hours}\u00a0${twoDigits(total % 60)}` : hours;
}

/** "0:22:31". With no hours, it would read as a time of day. */
export function stopwatchText(seconds: number): string {
  const total = Math.floor(seconds);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  return `${hours}:${twoDigits(minutes)}:${twoDigits(total % 60)}`;
}

export function sizeText(bytes: number): string {
  return bytes < 999_500
    ? i18n.t('common.units.kilobytes', { value: whole.format(Math.max(1, bytes / 1000)) })
    : i18n.t('common.units.megabytes', { value: tenths.format(bytes / 1_000_000) });
}

export const dateText = (date: string | number): string => format(date, 'PPP', { locale });

/** "6 Jan 2027, 09:30". */
export const dateTimeText = (date: string | number): string => format(date, 'PP, p', { locale });

/** "3 days ago". A time ahead of the phone's clock is "just now" too. */
export function agoText(date: string | number): string {
  if (Date.now() - new Date(date).getTime() < 60_000) return i18n.t('common.justNow');
  return formatDistanceToNowStrict(date, { locale, addSuffix: true });
}
