import { LANGUAGES, type Language } from '@sentier/core/language';
import { Command, Option } from 'commander';
import { report, withDatabase } from './context';

export const articlesCommand = new Command('articles')
  .description('load advice articles from Markdown files')
  .argument('<file...>', 'UTF-8 Markdown that starts with "# Title", named NAME.fr.md or NAME.en.md')
  .addOption(new Option('--language <language>', 'for files that name none').choices(LANGUAGES))
  .action((files: string[], options: { language?: Language }) =>
    withDatabase(async (db) => {
      const { loadArticle } = await import('../advice/load');
      for (const file of files) {
        try {
          console.log(`Loaded "${await loadArticle(db, file, options)}"`);
        } catch (error) {
          report(`Refused ${file}: ${(error as Error).message}`);
          process.exitCode = 1;
        }
      }
    }),
  );
