import { ACTIVITY_KINDS, type ActivityKind } from '@sentier/core/route/model';
import { Command, Option } from 'commander';
import { readConfig } from '../config';
import { report } from './context';

const OUTPUT = `
Prints one JSON line for each fix, then a summary. With REGION_DIR set, turns and hazards come from that region.
The formats are in docs/guidance.md.`;

export const replayCommand = new Command('replay')
  .description("run a recording through the app's guidance")
  .argument('<route>', 'GPX or GeoJSON file that holds one route')
  .argument('<walk>', 'GPX with times, or JSON Lines of {"timeMs","lat","lng","accuracyM","ele"?}')
  .addOption(new Option('--activity <kind>', 'what the recording is').choices(ACTIVITY_KINDS).default('hike'))
  .addHelpText('after', OUTPUT)
  .action(async (route: string, walk: string, { activity }: { activity: ActivityKind }) => {
    const { replayFiles } = await import('../replay/replayFiles');
    await replayFiles({ route, walk, activity }, readConfig(process.env), process.stdout, report);
  });
