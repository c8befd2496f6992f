// Records the voice clips into mobile/assets/voice. Run `npx tsx scripts/voice.ts` after changing a sentence.
// Needs pico2wave (SVOX Pico: libttspico-utils, in Debian's non-free section), sox and lame.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import type { Hazard } from '@sentier/core/route/ground';
import type { Maneuver } from '@sentier/core/route/model';

/** A Bluetooth headset sleeps between clips and swallows what it gets while waking. */
const LEAD_IN_SEC = 0.5;
const SAMPLE_RATE_HZ = 16_000;
const FOLDER = path.join(import.meta.dirname, '../mobile/assets/voice');

interface Script {
  picoVoice: string;
  orders: Record<Maneuver, string>;
  far: (order: string) => string;
  near: (order: string) => string;
  then: (order: string) => string;
  hazards: Record<Hazard, string>;
  caution: (hazard: string) => string;
  compass: Record<'n' | 'ne' | 'e' | 'se' | 's' | 'sw' | 'w' | 'nw', string>;
  approach: (direction: string) => string;
  notices: Record<Exclude<GuidanceEvent['type'], 'cue' | 'hazard'> | 'started' | 'route_reached', string>;
}

const SCRIPTS: Record<string, Script> = {
  en: {
    picoVoice: 'en-GB',
    orders: {
      left: 'turn left',
      right: 'turn right',
      slight_left: 'bear left',
      slight_right: 'bear right',
      straight: 'go straight on',
      uturn: 'turn back',
      arrive: 'you reach the finish',
    },
    far: (order) => `In 100 metres, ${order}.`,
    near: (order) => `In 20 metres, ${order}.`,
    then: (order) => `Then ${order}.`,
    hazards: {
      demanding: 'demanding mountain path',
      alpine: 'alpine terrain',
      via_ferrata: 'via ferrata',
      ladder: 'ladders or fixed ropes',
      glacier: 'glacier',
      off_path: 'no known path',
    },
    caution: (hazard) => `Caution: ${hazard} ahead.`,
    compass: {
      n: 'north',
      ne: 'north east',
      e: 'east',
      se: 'south east',
      s: 'south',
      sw: 'south west',
      w: 'west',
      nw: 'north west',
    },
    approach: (direction) => `The start of the route is to the ${direction}.`,
    notices: {
      started: 'Guidance started.',
      route_reached: 'You have reached the route.',
      skipped: 'You have skipped part of the route.',
      moving_while_paused: 'Your outing is still paused. Resume it to be guided.',
      off_route: 'You are off the route.',
      back_on_route: 'You are back on the route.',
      weak_gps: 'Weak G P S signal.',
      turned_around: 'You are now following the route the other way.',
      arrived: 'You have arrived. You can now finish your outing.',
    },
  },
  fr: {
    picoVoice: 'fr-FR',
    orders: {
      left: 'tournez à gauche',
      right: 'tournez à droite',
      slight_left: 'prenez légèrement à gauche',
      slight_right: 'prenez légèrement à droite',
      straight: 'continuez tout droit',
      uturn: 'faites demi-tour',
      arrive: "c'est l'arrivée",
    },
    far: (order) => `Dans 100 mètres, ${order}.`,
    near: (order) => `Dans 20 mètres, ${order}.`,
    then: (order) => `Puis, ${order}.`,
    hazards: {
      demanding: 'sentier de montagne exigeant',
      alpine: 'terrain alpin',
      via_ferrata: 'via ferrata',
      ladder: 'échelles ou cordes fixes',
      glacier: 'glacier',
      off_path: 'passage hors sentier',
    },
    caution: (hazard) => `Attention, ${hazard} devant vous.`,
    // Spelled so that "est" cannot be read as the verb, whose consonants are silent.
    compass: {
      n: 'au nord',
      ne: 'au nord-este',
      e: "à l'este",
      se: 'au sud-este',
      s: 'au sud',
      sw: 'au sud-ouest',
      w: "à l'ouest",
      nw: 'au nord-ouest',
    },
    approach: (direction) => `Le départ se trouve ${direction}.`,
    notices: {
      started: 'Le guidage commence.',
      route_reached: "Vous avez rejoint l'itinéraire.",
      skipped: "Vous avez sauté une partie de l'itinéraire.",
      moving_while_paused: 'Votre sortie est toujours en pause. Pensez à la reprendre.',
      off_route: "Vous avez quitté l'itinéraire.",
      back_on_route: "Vous êtes de retour sur l'itinéraire.",
      weak_gps: 'Signal G P S faible.',
      turned_around: "Vous suivez maintenant l'itinéraire dans l'autre sens.",
      arrived: 'Vous êtes arrivé. Vous pouvez terminer votre sortie.',
    },
  },
};

function sentencesOf(script: Script): string[][] {
  const { orders, far, near, then, hazards, caution, compass, approach, notices } = script;
  return [
    ...Object.entries(orders).flatMap(([maneuver, order]) => [
      [`${maneuver}_100`, far(order)],
      [`${maneuver}_20`, near(order)],
      [`then_${maneuver}`, then(order)],
    ]),
    ...Object.entries(hazards).map(([hazard, words]) => [`hazard_${hazard}`, caution(words)]),
    ...Object.entries(compass).map(([point, words]) => [`approach_${point}`, approach(words)]),
    ...Object.entries(notices),
  ];
}

const scratch = mkdtempSync(path.join(os.tmpdir(), 'sentier-voice-'));
const run = (program: string, words: string, ...rest: string[]): void =>
  void execFileSync(program, [...words.split(' '), ...rest], { cwd: scratch });
const synthesize = (file: string, effects: string): void =>
  run('sox', `-R -n -r ${SAMPLE_RATE_HZ} -c 1 -b 16 ${file} ${effects}`);

// Faint noise, since some headsets sleep through digital silence.
synthesize('lead-in.wav', `synth ${LEAD_IN_SEC} pinknoise gain -50`);
synthesize('high.wav', 'synth 0.18 triangle 1320 fade 0.01 0.18 0.03 gain -2');
synthesize('low.wav', 'synth 0.18 triangle 880 fade 0.01 0.18 0.03 gain -2 pad 0 0.08');

/** Drops the silence at both ends, and evens out the level so that a pocketed phone is heard. */
const POLISH =
  'gain -6 silence 1 0.01 0.1% reverse silence 1 0.01 0.1% reverse highpass 150 compand 0.005,0.1 -60,-60,-30,-18,0,-8 0 -30 0.01 norm -1 pad 0 0.1';

rmSync(FOLDER, { recursive: true, force: true });
let index = '// Written by scripts/voice.ts.\nexport const CLIP_ASSETS = {\n';
for (const [language, script] of Object.entries(SCRIPTS)) {
  mkdirSync(path.join(FOLDER, language), { recursive: true });
  index += `  ${language}: {\n`;
  for (const [name, sentence] of sentencesOf(script)) {
    run('pico2wave', `-l ${script.picoVoice} -w raw.wav`, sentence);
    run('sox', `-R raw.wav speech.wav ${POLISH}`);
    // A "then" clip follows its cue at once, so the headset is awake already.
    const opening = name.startsWith('then_') ? '' : 'lead-in.wav ';
    const alarm = name === 'off_route' ? 'high.wav low.wav high.wav low.wav ' : '';
    run('sox', `-R ${opening}${alarm}speech.wav clip.wav`);
    run('lame', '--quiet -m m -b 32 clip.wav', path.join(FOLDER, language, `${name}.mp3`));
    index += `    ${name}: require('./${language}/${name}.mp3') as number,\n`;
  }
  index += '  },\n';
}
writeFileSync(path.join(FOLDER, 'index.ts'), `${index}};\n`);
rmSync(scratch, { recursive: true });
