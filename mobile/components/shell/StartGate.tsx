import { hide } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startUp } from '../../lib/startup';
import { useWaitingForStorage } from '../../lib/storage/claim';
import { EmptyState } from '../ui/EmptyState';
import { ErrorScreen } from './ErrorScreen';

/** Holds the splash screen until the app can run, or says why it cannot. */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const waiting = useWaitingForStorage();
  const [state, retry] = useStartUp();
  useEffect(() => {
    if (state !== 'starting') hide();
  }, [state]);

  if (state === 'ready') return children;
  if (state !== 'starting')
    return <ErrorScreen title={t('common.startFailure.storage')} error={state} retry={retry} />;
  if (!waiting) return null;
  return (
    <EmptyState
      icon="copy-outline"
      title={t('common.startFailure.otherTab')}
      hint={t('common.startFailure.otherTabHint')}
    />
  );
}

function useStartUp(): ['starting' | 'ready' | Error, () => void] {
  const [state, setState] = useState<'starting' | 'ready' | Error>('starting');
  useEffect(() => {
    if (state === 'starting') startUp().then(() => setState('ready'), setState);
  }, [state]);
  return [state, () => setState('starting')];
}
