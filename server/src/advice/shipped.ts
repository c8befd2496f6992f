import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Db } from '../db/tables';
import { packageFile } from '../packageFile';

const FOLDER = packageFile('server/content/articles');

/** Loads the articles that come with Sentier where they are missing or outdated, unless the operator replaced them. */
export async function loadShippedArticles(db: Db): Promise<void> {
  const names = readdirSync(FOLDER).sort();
  const shippedHash = names
    .reduce((hash, name) => hash.update(readFileSync(path.join(FOLDER, name))), createHash('sha1'))
    .digest('hex');
  const stored = await db.selectFrom('articles').select(['id', 'shippedHash']).execute();
  for (const name of names.filter((file) => file.endsWith('.md'))) {
    const row = stored.find(({ id }) => id === path.parse(name).name.replace('.', '-'));
    if (row && (row.shippedHash === null || row.shippedHash === shippedHash)) continue;
    await (await import('./load')).loadArticle(db, path.join(FOLDER, name), { shippedHash });
  }
}
