import { getArticle, listArticles, type ArticleCard } from '@sentier/core/api/advice';
import type { ResponseOf } from '@sentier/core/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { language } from '../i18n';
import { networkFirst } from '../api/networkFirst';

const FRESH_MS = 3_600_000;

export function useArticleCards(): ArticleCard[] {
  const queryFn = () =>
    networkFirst(`advice/${language}`, () => callApi(listArticles, { query: { language } }));
  return (
    useQuery({ queryKey: ['advice'], queryFn, staleTime: FRESH_MS, refetchOnReconnect: 'always' }).data
      ?.items ?? []
  );
}

export function useArticle(id: string): UseQueryResult<ResponseOf<typeof getArticle>> {
  const queryFn = () => networkFirst(`advice/article/${id}`, () => callApi(getArticle, { params: { id } }));
  return useQuery({ queryKey: ['advice', id], queryFn, staleTime: FRESH_MS });
}
