import { getArticle, getArticleCover, listArticles, type ArticleCard } from '@sentier/core/api/advice';
import { toIso } from '../db/columns';
import type { Feature } from '../http/api';
import { notFound } from '../http/refusal';
import { loadShippedArticles } from './shipped';

export const adviceApi: Feature = async (api, { db }) => {
  await loadShippedArticles(db);
  const cards = db
    .selectFrom('articles')
    .select((eb) => ['id', 'title', 'publishedAt', eb('cover', 'is not', null).as('hasCover')]);
  const toCard = (row: Awaited<ReturnType<typeof cards.executeTakeFirstOrThrow>>): ArticleCard => ({
    ...row,
    publishedAt: toIso(row.publishedAt),
    hasCover: Boolean(row.hasCover),
  });

  api.serve(listArticles, async ({ query }) => {
    const rows = await cards
      .where('language', '=', query.language)
      .orderBy('publishedAt', 'desc')
      .orderBy('id')
      .execute();
    return { items: rows.map(toCard) };
  });

  api.serve(getArticle, async ({ params }) => {
    const row = await cards
      .select('body')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('article'));
    return { ...toCard(row), body: JSON.parse(row.body) };
  });

  api.serve(getArticleCover, async ({ params, reply }) => {
    const row = await db
      .selectFrom('articles')
      .select('cover')
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!row?.cover) throw notFound('cover');
    return reply.type('image/webp').header('cache-control', 'public, max-age=3600').send(row.cover);
  });
};
