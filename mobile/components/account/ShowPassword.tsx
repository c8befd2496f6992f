import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Wrap } from '../ui/Pill';

export function ShowPassword({ on, onChange }: { on: boolean; onChange(on: boolean): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Wrap>
      <Pill
        role="checkbox"
        icon="eye-outline"
        label={t('account.showPassword')}
        selected={on}
        onPress={() => onChange(!on)}
      />
    </Wrap>
  );
}
