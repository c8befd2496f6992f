export type Transport = 'vehicle' | 'lift';

/** The mean of a few seconds of fixes, in metres east, north and up from where the activity began. */
export interface Sample {
  sec: number;
  x: number;
  y: number;
  z: number;
  /** The distance along the route, as drawn. Null off it. */
  alongM: number | null;
  /** How the time since the sample before was spent, if not on the move under one's own power. */
  passive?: 'rest' | Transport;
}

export function transportOf({ passive }: Sample): Transport | null {
  return passive && passive !== 'rest' ? passive : null;
}
