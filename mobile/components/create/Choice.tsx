import { ACTIVITY_KINDS, type ActivityKind } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { ACTIVITY_ICONS } from '../route/RouteTags';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Pill, Wrap } from '../ui/Pill';

interface Chosen<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value> extends Chosen<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string; icon?: IconName }[];
}

/** A form's field that is one of a few values. */
export function Choice<Value>({ label, hint, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="small" strong>
        {label}
      </AppText>
      <Wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Wrap>
      {hint ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function ActivityChoice(chosen: Chosen<ActivityKind>): ReactElement {
  const { t } = useTranslation();
  const options = ACTIVITY_KINDS.map((value) => ({
    value,
    label: t(`route.activity.${value}`),
    icon: ACTIVITY_ICONS[value],
  }));
  return <Choice label={t('create.fields.activity')} options={options} {...chosen} />;
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
