import { getArticle, listArticles, type ArticleBlock, type ArticleCard } from '@sentier/core/api/advice';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { staleWhileRevalidate } from '../api/staleWhileRevalidate';
import { language } from '../i18n';
import { callApi } from '../session/callApi';

const FRESH_MS = 3_600_000;

type Article = ArticleCard & { body: ArticleBlock[] };

const card = z.object({ id: z.string(), title: z.string(), publishedAt: z.string(), hasCover: z.boolean() });
const spans = z.array(
  z.object({ text: z.string(), strong: z.boolean().optional(), href: z.string().optional() }),
);
const block = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['heading', 'paragraph']), spans }),
  z.object({ type: z.literal('item'), marker: z.string(), spans }),
  z.object({
    type: z.literal('image'),
    alt: z.string(),
    width: z.int(),
    height: z.int(),
    dataUrl: z.string(),
  }),
]);
const storedCards: z.ZodType<{ items: ArticleCard[] }> = z.object({ items: z.array(card) });
const storedArticle: z.ZodType<Article> = card.extend({ body: z.array(block) });

export function useArticleCards(): ArticleCard[] {
  const queryFn = staleWhileRevalidate(
    `advice/${language}`,
    () => callApi(listArticles, { query: { language } }),
    storedCards,
  );
  const cards = useQuery({
    queryKey: ['advice'],
    queryFn,
    staleTime: FRESH_MS,
    refetchOnReconnect: 'always',
  });
  return cards.data?.items ?? [];
}

export function useArticle(id: string): UseQueryResult<Article> {
  const queryFn = staleWhileRevalidate(
    `advice/article/${id}`,
    () => callApi(getArticle, { params: { id } }),
    storedArticle,
  );
  return useQuery({ queryKey: ['advice', id], queryFn, staleTime: FRESH_MS });
}
