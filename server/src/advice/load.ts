import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ArticleBlock } from '@sentier/core/api/advice';
import { LANGUAGES, type Language } from '@sentier/core/language';
import sharp from 'sharp';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { readMarkdown, type MarkdownBlock } from './markdown';

const MAX_FILE_BYTES = 100_000;
const MAX_IMAGES = 10;
const IMAGE_WIDTH_PX = 1200;
const COVER_WIDTH_PX = 480;
const FRONT_MATTER = /^\s*---[ \t]*\n([^]*?)\n---[ \t]*(?:\n|$)/;

const frontMatterSchema = z.object({
  title: z.string().trim().min(1).optional(),
  language: z.enum(LANGUAGES).optional(),
  date: z
    .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Expected a date such as 2027-06-21')
    .optional(),
});

const shrunk = (image: string, width: number) =>
  sharp(image)
    .rotate()
    .resize({ width, height: 2 * width, fit: 'inside', withoutEnlargement: true })
    .webp();

async function embed(block: MarkdownBlock, fileOf: (href: string) => string): Promise<ArticleBlock> {
  if (block.type !== 'image') return block;
  const { data, info } = await shrunk(fileOf(block.href), IMAGE_WIDTH_PX).toBuffer({
    resolveWithObject: true,
  });
  const dataUrl = `data:image/webp;base64,${data.toString('base64')}`;
  return { type: 'image', alt: block.alt, width: info.width, height: info.height, dataUrl };
}

interface Options {
  /** For a file that names no language itself. */
  language?: Language;
  shippedHash?: string;
}

/** Stores the article in a Markdown file, replacing one loaded from a file of the same name. Gives its title. */
export async function loadArticle(db: Db, file: string, options: Options): Promise<string> {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES} bytes`);
  const text = new TextDecoder('utf-8', { fatal: true })
    .decode(await readFile(file))
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '');
  const front = frontMatterSchema.safeParse(
    parseYaml(FRONT_MATTER.exec(text)?.[1] ?? '', { schema: 'failsafe' }) || {},
  );
  if (!front.success) throw new Error(z.prettifyError(front.error).replace(/^✖ |\n\s*→/g, ''));

  const [, name, suffix] = /^(.*?)(?:\.(fr|en))?$/.exec(path.parse(file).name.toLowerCase()) ?? [];
  const language = front.data.language ?? (suffix as Language | undefined) ?? options.language;
  if (!language)
    throw new Error('it names no language: call it NAME.fr.md or NAME.en.md, or pass --language');
  const { title = front.data.title, blocks } = readMarkdown(
    text.replace(FRONT_MATTER, ''),
    !front.data.title,
  );
  if (!title) throw new Error('it has no title: start it with "# Title"');
  if (blocks.length === 0) throw new Error('it has no text under its title');

  const images = blocks.filter((block) => block.type === 'image');
  if (images.length > MAX_IMAGES) throw new Error(`it has more than ${MAX_IMAGES} images`);
  const fileOf = (href: string): string => {
    if (URL.canParse(href)) throw new Error(`an image must be a file beside the article, not ${href}`);
    return path.resolve(path.dirname(file), decodeURI(href));
  };
  const body = JSON.stringify(await Promise.all(blocks.map((block) => embed(block, fileOf))));
  const cover = images.length > 0 ? await shrunk(fileOf(images[0].href), COVER_WIDTH_PX).toBuffer() : null;

  const id = `${name.normalize('NFD').replace(/\p{M}/gu, '').replace(/\W+/g, '-').slice(0, 60)}-${language}`;
  const stated = front.data.date && { publishedAt: Date.parse(front.data.date) };
  const article = { language, title, body, cover, shippedHash: options.shippedHash ?? null, ...stated };
  await db
    .insertInto('articles')
    .values({ id, publishedAt: Date.now(), ...article })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(article))
    .execute();
  return title;
}
