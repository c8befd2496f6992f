import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleBody } from '../../components/advice/ArticleBody';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useArticle } from '../../lib/advice/articles';

export default function AdviceArticle(): ReactElement {
  const { t } = useTranslation();
  const article = useArticle(useLocalSearchParams<{ id: string }>().id);
  return (
    <Page title={article.data?.title ?? t('advice.title')}>
      {article.data ? <ArticleBody blocks={article.data.body} /> : <Pending query={article} />}
    </Page>
  );
}
