import { Command } from 'commander';
import { withDatabase } from './context';

export const placesCommand = new Command('places')
  .description('load La Poste’s postal-code table, for the villages that the bundled table only approximates')
  .argument('<file>', 'the « Base officielle des codes postaux », as CSV')
  .action((file: string) =>
    withDatabase(async (db) => {
      const { loadPlaces } = await import('../places/load');
      console.log(await loadPlaces(db, file));
    }),
  );
