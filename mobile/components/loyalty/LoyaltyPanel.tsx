import { MAX_POINTS_PER_DAY, POINTS_PER_HOUR } from '@sentier/core/activity/rules';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { countText } from '../../lib/i18n/units';
import { useLoyalty } from '../../lib/loyalty/useLoyalty';
import { confirmLoss } from '../../lib/prompts/ask';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { EmptyState } from '../ui/EmptyState';
import { Pending } from '../ui/Pending';

export function LoyaltyPanel({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { status, change } = useLoyalty(userId);
  const [rewardsTaps, setRewardsTaps] = useState(0);
  if (!status.data) return <Pending query={status} />;
  const { provider, memberId, balance } = status.data;
  if (!provider) return <EmptyState icon="gift-outline" title={t('loyalty.problems.loyalty_unavailable')} />;

  const rule = t('loyalty.rule', { perHour: POINTS_PER_HOUR, cap: countText(MAX_POINTS_PER_DAY) });
  function openRewards(url: string): void {
    setRewardsTaps(rewardsTaps + 1);
    void openBrowserAsync(url);
  }
  async function unlink(): Promise<void> {
    const question = {
      title: t('loyalty.unlinkTitle'),
      hint: t('loyalty.unlinkHint'),
      label: t('loyalty.unlink'),
    };
    if (await confirmLoss(question)) change.mutate('unlink');
  }
  return (
    <>
      {provider.isDemo && <Callout intent="warning" title={t('loyalty.demo')} text={t('loyalty.demoHint')} />}
      {change.error && <Callout intent="danger" text={explain(change.error)} />}
      {memberId === null ? (
        <EmptyState icon="gift-outline" title={t('loyalty.pitch')} hint={rule}>
          <Button label={t('loyalty.link')} busy={change.isPending} onPress={() => change.mutate('link')} />
        </EmptyState>
      ) : (
        <>
          <Card>
            <AppText variant={balance === null ? 'heading' : 'display'}>
              {balance === null ? t('loyalty.noBalance') : t('activities.points', { count: balance })}
            </AppText>
            <AppText strong>{t('loyalty.member', { memberId })}</AppText>
            <AppText tone="muted">{rule}</AppText>
          </Card>
          <DoubleTapGuard resetKey={rewardsTaps}>
            <Button
              icon="open-outline"
              label={t('loyalty.rewards')}
              onPress={() => openRewards(provider.rewardsUrl)}
            />
          </DoubleTapGuard>
          <Button kind="plain" label={t('loyalty.unlink')} busy={change.isPending} onPress={unlink} />
        </>
      )}
    </>
  );
}
