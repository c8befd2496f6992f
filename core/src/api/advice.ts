import { z } from 'zod';
import { LANGUAGES } from '../language';
import { idParams, type Endpoint } from './endpoint';

const spanSchema = z.object({
  text: z.string(),
  strong: z.boolean().optional(),
  href: z.string().optional(),
});
export type ArticleSpan = z.infer<typeof spanSchema>;

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['heading', 'paragraph']), spans: z.array(spanSchema) }),
  z.object({ type: z.literal('item'), marker: z.string(), spans: z.array(spanSchema) }),
  z.object({
    type: z.literal('image'),
    alt: z.string(),
    width: z.int(),
    height: z.int(),
    dataUrl: z.string(),
  }),
]);
export type ArticleBlock = z.infer<typeof blockSchema>;

const articleCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  publishedAt: z.iso.datetime(),
  hasCover: z.boolean(),
});
export type ArticleCard = z.infer<typeof articleCardSchema>;

export const listArticles = {
  method: 'GET',
  path: '/api/articles',
  summary: 'The advice articles in one language, newest first',
  access: 'guest',
  query: z.object({ language: z.enum(LANGUAGES).default('fr') }),
  response: z.object({ items: z.array(articleCardSchema) }),
} as const satisfies Endpoint;

export const getArticle = {
  method: 'GET',
  path: '/api/articles/:id',
  summary: 'An article with its images inside it, so that one answer is all that offline reading needs',
  access: 'guest',
  params: idParams,
  response: articleCardSchema.extend({ body: z.array(blockSchema) }),
} as const satisfies Endpoint;

export const getArticleCover = {
  method: 'GET',
  path: '/api/articles/:id/cover',
  summary: 'A small copy of an article’s first image, as WebP',
  access: 'guest',
  params: idParams,
} as const satisfies Endpoint;
