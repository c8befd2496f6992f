import { WARNING_CODES, type QueueCounts } from '@sentier/core/api/moderation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countText } from '../../lib/i18n/units';
import { useQueueFilter } from '../../lib/moderation/queues';
import { space } from '../../lib/theme';
import { Choice } from '../create/Choice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Pill, Wrap } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';

const TYPING_PAUSE_MS = 300;
const MAX_TEXT_CHARS = 80;

interface Props {
  total: number | undefined;
  sources: QueueCounts['sources'];
}

export function QueueFilters({ total, sources }: Props): ReactElement {
  const { t } = useTranslation();
  const { source, warning, text } = useQueueFilter();
  const [typed, setTyped] = useState(text ?? '');
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => useQueueFilter.setState({ text: typed.trim() || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed]);

  const all = { value: undefined, label: t('moderation.filter.all') };
  const warnings = (['any', 'none', ...WARNING_CODES] as const).map((value) => ({
    value,
    label: t(`moderation.warnings.${value}`),
  }));
  const chosen = [source, warning && t(`moderation.warnings.${warning}`)].filter(Boolean).join(' · ');
  return (
    <View style={styles.filters}>
      <Field
        label={t('moderation.filter.text')}
        value={typed}
        maxLength={MAX_TEXT_CHARS}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setTyped}
      />
      <Wrap>
        <Pill
          icon="options-outline"
          label={chosen || t('moderation.filter.title')}
          selected={chosen !== ''}
          onPress={() => setOpen(true)}
        />
        {total !== undefined && (
          <AppText role="status" variant="small" tone="muted">
            {t('moderation.routes', { count: total })}
          </AppText>
        )}
      </Wrap>
      {isOpen && (
        <Sheet title={t('moderation.filter.title')} onClose={() => setOpen(false)}>
          {sources.length > 0 && (
            <Choice<string | undefined>
              label={t('moderation.filter.source')}
              options={[
                all,
                ...sources.map((each) => ({
                  value: each.source,
                  label: `${each.source} (${countText(each.count)})`,
                })),
              ]}
              value={source}
              onChange={(value) => useQueueFilter.setState({ source: value })}
            />
          )}
          <Choice<typeof warning>
            label={t('moderation.filter.warning')}
            options={[all, ...warnings]}
            value={warning}
            onChange={(value) => useQueueFilter.setState({ warning: value })}
          />
          <Button label={t('common.close')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm },
});
