// One unbroken height, from the route's profile where there is one, else from changes in the receiver's altitude.
// That altitude goes through an exponential filter, whose strength follows its measured noise.
export interface Altimeter {
  /** Height above where the activity began. */
  heightM: number;
  /** The profile's height at the last reading, and `heightM` then. */
  profile: { eleM: number; heightM: number; isCurrent: boolean } | null;
  receiver: Receiver | null;
}

interface Receiver {
  eleM: number;
  riseMps: number;
  /** How far readings stray from a steady rise. Zero for clean data, which is then not smoothed at all. */
  roughM: number;
  smoothM: number;
  /** How far `smoothM` trails on a slope. */
  lagM: number;
}

/** One reading, `sec` seconds and about `coveredM` metres after the last. */
interface HeightReading {
  sec: number;
  coveredM: number;
  eleM: number | undefined;
  profileM: number | null;
}

export const NO_HEIGHT: Altimeter = { heightM: 0, profile: null, receiver: null };

const SMOOTHING_SEC_PER_ROUGH_M = 60; // The filter's time constant, for each metre of noise.
const MAX_SMOOTHING_SEC = 120; // Longer, and the height on screen trails too far.
/** Smoothing over more ground than this would flatten real hills. */
const MAX_SMOOTHING_M = 100;
const ROUGHNESS_READINGS = 10; // Noise is averaged over about this many.
/** No slope explains a change beyond these, so the rest of it is the receiver's. */
const MAX_STEP_M = 15;
const MAX_RISE_MPS = 1.5;
/** Making up all of the lag would overshoot each summit; making up none would shave it. */
const LAG_MADE_UP = 0.6;

const heightOf = ({ smoothM, lagM }: Receiver): number => smoothM + LAG_MADE_UP * lagM;

function smoothed(last: Receiver, eleM: number, { sec, coveredM }: HeightReading): Receiver {
  const strayM = Math.min(MAX_STEP_M, Math.abs(eleM - last.eleM - last.riseMps * sec));
  const roughM = last.roughM + (strayM - last.roughM) / ROUGHNESS_READINGS;
  const smoothingSec = Math.min(MAX_SMOOTHING_SEC, roughM * SMOOTHING_SEC_PER_ROUGH_M);
  const share = Math.min(1, Math.max(sec / smoothingSec, coveredM / MAX_SMOOTHING_M));
  const limitM = MAX_STEP_M + MAX_RISE_MPS * sec + Math.abs(last.lagM);
  const pullM = Math.max(-limitM, Math.min(limitM, eleM - last.smoothM));
  return {
    eleM,
    riseMps: (eleM - last.eleM) / sec,
    roughM,
    smoothM: last.smoothM + pullM * share,
    lagM: last.lagM + (pullM * (1 - share) - last.lagM) * share,
  };
}

/** With `sec` of zero the reading starts afresh: what was climbed since the last one does not count. */
export function readHeight(altimeter: Altimeter, reading: HeightReading): Altimeter {
  const { eleM, profileM, sec } = reading;
  const { profile, receiver: before } = sec > 0 ? altimeter : NO_HEIGHT;
  let receiver = before;
  if (eleM !== undefined && Number.isFinite(eleM)) {
    receiver = before
      ? smoothed(before, eleM, reading)
      : { eleM, riseMps: 0, roughM: altimeter.receiver?.roughM ?? 0, smoothM: eleM, lagM: 0 };
  }
  if (profileM !== null && profile) {
    const heightM = profile.heightM + profileM - profile.eleM;
    return { heightM, profile: { eleM: profileM, heightM, isCurrent: true }, receiver };
  }
  const heightM = altimeter.heightM + (before && receiver ? heightOf(receiver) - heightOf(before) : 0);
  if (profileM !== null) return { heightM, profile: { eleM: profileM, heightM, isCurrent: true }, receiver };
  return { heightM, profile: profile && { ...profile, isCurrent: false }, receiver };
}

/** The height now, with all the lag of smoothing made up. */
export function latestHeightM({ heightM, profile, receiver }: Altimeter): number {
  return profile?.isCurrent || !receiver ? heightM : heightM + (1 - LAG_MADE_UP) * receiver.lagM;
}
