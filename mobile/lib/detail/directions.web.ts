import type { Position } from '@sentier/core/geo/sphere';
import { coordinatesOf, geoUri, webDirectionsUrl } from './navigationApps';

export async function canChangeApp(): Promise<boolean> {
  return false;
}

function directionsUrl(to: Position): string {
  if (/Android/.test(navigator.userAgent)) return geoUri(to);
  if (/iPhone|iPad/.test(navigator.userAgent)) return `https://maps.apple.com/?daddr=${coordinatesOf(to)}`;
  return webDirectionsUrl(to);
}

/** A page cannot see which apps are installed, so each system gets the link that it hands to its own. */
export async function openDirections(to: Position): Promise<void> {
  window.open(directionsUrl(to), '_blank', 'noopener');
}
