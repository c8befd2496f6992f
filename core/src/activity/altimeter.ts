// One unbroken height, from the route's profile where there is one, else from changes in the receiver's altitude.
// That altitude goes through an exponential filter, whose strength follows its measured noise. Steps that no slope
// explains are left out, and so is the drift of a receiver that has just started.
export interface Altimeter {
  /** Height above where the activity began. */
  heightM: number;
  /** The profile's height at the last reading, and `heightM` then. */
  profile: { eleM: number; heightM: number; isCurrent: boolean } | null;
  receiver: Receiver | null;
  warmUp: WarmUp | null;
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

/** The first minutes are judged a window at a time: its climb counts at its end, if anyone could have made it. */
interface WarmUp {
  windowsLeft: number;
  /** Since the window began. */
  sec: number;
  coveredM: number;
  riseM: number;
}

/** One reading, `sec` seconds and `coveredM` metres after the last. */
interface HeightReading {
  sec: number;
  coveredM: number;
  eleM: number | null;
  profileM: number | null;
}

/** A receiver's altitude converges within about three minutes of its first fix. */
const WARM_UP = { windows: 6, windowSec: 30 };
/** A brisk walker climbs 0.4 m/s at most. Beyond a jog, a lift or a bicycle may do as much as the ground covered. */
const WALKABLE = { riseMps: 0.4, noiseM: 3, jogMps: 1.8 };
/** The filter's time constant, for each metre of noise and at most. */
const SMOOTHING_SEC_PER_ROUGH_M = 60;
const MAX_SMOOTHING_SEC = 120;
/** Smoothing over more ground than this would flatten real hills. */
const MAX_SMOOTHING_M = 100;
/** Noise is averaged over about this many readings. */
const ROUGHNESS_READINGS = 10;
/** A change beyond the slope's, this margin and this multiple of the noise is the receiver correcting itself. */
const STEP = { marginM: 15, riseMps: 1.5, roughnesses: 12 };
/** Making up all of the lag would overshoot each summit; making up none would shave it. */
const LAG_MADE_UP = 0.6;

const newWindow = (windowsLeft: number): WarmUp => ({ windowsLeft, sec: 0, coveredM: 0, riseM: 0 });

export const NO_HEIGHT: Altimeter = {
  heightM: 0,
  profile: null,
  receiver: null,
  warmUp: newWindow(WARM_UP.windows),
};

const heightOf = ({ smoothM, lagM }: Receiver): number => smoothM + LAG_MADE_UP * lagM;
const restarted = (eleM: number, roughM: number): Receiver => ({
  eleM,
  riseMps: 0,
  roughM,
  smoothM: eleM,
  lagM: 0,
});

/** The filter after a reading, and the rise that it gives: smoothed, and as read. */
function filtered(last: Receiver, eleM: number, { sec, coveredM }: HeightReading) {
  const readM = eleM - last.eleM;
  const strayM = Math.min(STEP.marginM, Math.abs(readM - last.riseMps * sec));
  const roughM = last.roughM + (strayM - last.roughM) / ROUGHNESS_READINGS;
  const slopeM = STEP.marginM + Math.max(STEP.riseMps * sec, coveredM);
  if (Math.abs(readM) > slopeM + STEP.roughnesses * last.roughM)
    return { receiver: { ...last, eleM, smoothM: last.smoothM + readM }, riseM: 0, readM: 0 };
  const smoothingSec = Math.min(MAX_SMOOTHING_SEC, roughM * SMOOTHING_SEC_PER_ROUGH_M);
  const share = Math.min(1, Math.max(sec / smoothingSec, coveredM / MAX_SMOOTHING_M));
  const limitM = slopeM + Math.abs(last.lagM);
  const pullM = Math.max(-limitM, Math.min(limitM, eleM - last.smoothM));
  const receiver = {
    eleM,
    riseMps: readM / sec,
    roughM,
    smoothM: last.smoothM + pullM * share,
    lagM: last.lagM + (pullM * (1 - share) - last.lagM) * share,
  };
  return { receiver, riseM: heightOf(receiver) - heightOf(last), readM };
}

function believableRiseM({ sec, coveredM, riseM }: WarmUp): number {
  const maxM = coveredM > WALKABLE.jogMps * sec ? coveredM : WALKABLE.riseMps * sec + WALKABLE.noiseM;
  return Math.abs(riseM) <= maxM ? riseM : 0;
}

/** The altimeter as the receiver alone moves it. */
function afterAltitude(altimeter: Altimeter, reading: HeightReading): Altimeter {
  const { heightM, profile, receiver: before, warmUp } = altimeter;
  const { sec, coveredM, eleM } = reading;
  if (eleM === null) return altimeter;
  if (!before) return { heightM, profile, receiver: restarted(eleM, 0), warmUp };
  const { receiver, riseM, readM } = filtered(before, eleM, reading);
  if (!warmUp) return { heightM: heightM + riseM, profile, receiver, warmUp };
  const { windowsLeft } = warmUp;
  const window = {
    windowsLeft,
    sec: warmUp.sec + sec,
    coveredM: warmUp.coveredM + coveredM,
    riseM: warmUp.riseM + readM,
  };
  const isOver = window.sec >= WARM_UP.windowSec;
  return {
    heightM: heightM + (isOver ? believableRiseM(window) : 0),
    profile,
    receiver: { ...receiver, smoothM: eleM, lagM: 0 },
    warmUp: !isOver ? window : windowsLeft > 1 ? newWindow(windowsLeft - 1) : null,
  };
}

export function readHeight(before: Altimeter, reading: HeightReading): Altimeter {
  const { profileM } = reading;
  const { profile } = before;
  const after = afterAltitude(before, reading);
  if (profileM === null)
    return profile?.isCurrent ? { ...after, profile: { ...profile, isCurrent: false } } : after;
  const heightM = profile ? profile.heightM + profileM - profile.eleM : after.heightM;
  const warmUp = after.warmUp && { ...after.warmUp, riseM: 0 };
  return { heightM, profile: { eleM: profileM, heightM, isCurrent: true }, receiver: after.receiver, warmUp };
}

/** Goes on from a reading: what was climbed since the last one does not count. */
export function restartHeight(
  { heightM, receiver, warmUp }: Altimeter,
  { eleM, profileM }: Pick<HeightReading, 'eleM' | 'profileM'>,
): Altimeter {
  return {
    heightM,
    profile: profileM === null ? null : { eleM: profileM, heightM, isCurrent: true },
    receiver: eleM === null ? null : restarted(eleM, receiver?.roughM ?? 0),
    warmUp,
  };
}

/** The height now, with all the lag of smoothing made up. */
export function latestHeightM({ heightM, profile, receiver, warmUp }: Altimeter): number {
  if (profile?.isCurrent || !receiver) return heightM;
  return heightM + (warmUp ? believableRiseM(warmUp) : (1 - LAG_MADE_UP) * receiver.lagM);
}
