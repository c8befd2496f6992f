import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@sentier/core/api/accounts';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../i18n';
import { goBack } from '../navigation/goBack';
import { showToast } from '../prompts/toast';
import { replacePassword } from './actions';
import { useSubmit, type Submission } from './useSubmit';

type Values = z.input<typeof changePassword.body>;

export function usePasswordForm(): Submission & { control: Control<Values> } {
  const form = useForm<Values>({
    resolver: zodResolver(changePassword.body),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await replacePassword({ body });
    showToast({ text: i18n.t('account.password.changed') });
    goBack();
  });
  return { ...submission, control: form.control };
}
