import { MIN_PASSWORD_CHARS } from '@sentier/core/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasswordForm } from '../../lib/session/usePasswordForm';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/Field';
import { Page } from '../ui/Page';
import { ShowPassword } from './ShowPassword';
import { SubmitFooter } from './SubmitFooter';

export function PasswordForm(): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const { control, ...submission } = usePasswordForm();
  const secret = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !revealed,
    onSubmitEditing: submission.submit,
  } as const;

  return (
    <Page
      title={t('account.fields.password')}
      footer={<SubmitFooter label={t('account.menu.password')} {...submission} />}
    >
      <AppText tone="muted">{t('account.password.hint')}</AppText>
      <FormField
        {...secret}
        name="currentPassword"
        label={t('account.fields.currentPassword')}
        autoComplete="current-password"
      />
      <FormField
        {...secret}
        name="newPassword"
        label={t('account.fields.newPassword')}
        hint={t('account.passwordHint', { min: MIN_PASSWORD_CHARS })}
        autoComplete="new-password"
        enterKeyHint="go"
      />
      <ShowPassword on={revealed} onChange={setRevealed} />
    </Page>
  );
}
