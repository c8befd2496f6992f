import { MIN_PASSWORD_CHARS } from '@sentier/core/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../lib/session/useSignInForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { Page } from '../ui/Page';
import { ShowPassword } from './ShowPassword';
import { SubmitFooter } from './SubmitFooter';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { control, clearErrors, ...submission } = useSignInForm(isNew);
  const { submit } = submission;
  const title = t(isNew ? 'account.signUp' : 'account.signIn');
  const verbatim = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: submit } as const;

  return (
    <Page title={title} footer={<SubmitFooter label={title} {...submission} />}>
      <AppText tone="muted">{t('account.why')}</AppText>
      <FormField
        {...verbatim}
        control={control}
        name="email"
        label={t('account.fields.email')}
        inputMode="email"
        autoComplete="email"
      />
      <FormField
        {...verbatim}
        control={control}
        name="password"
        label={t('account.fields.password')}
        hint={isNew ? t('account.passwordHint', { min: MIN_PASSWORD_CHARS }) : undefined}
        secureTextEntry={!revealed}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
      />
      <ShowPassword on={revealed} onChange={setRevealed} />
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          label={t('account.fields.displayName')}
          hint={t('account.nameHint')}
          autoComplete="nickname"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      )}
      <Button
        kind="quiet"
        label={t(isNew ? 'account.toSignIn' : 'account.toSignUp')}
        onPress={() => {
          clearErrors();
          setIsNew(!isNew);
        }}
      />
      {!isNew && (
        <AppText variant="small" tone="muted" centred>
          {t('account.forgotten')}
        </AppText>
      )}
    </Page>
  );
}
