import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useActivityUploads } from '../../lib/activities/upload';
import { useDeletedAccounts } from '../../lib/sync/useDeletedAccounts';
import { useDownloadUpkeep } from '../../lib/sync/useDownloadUpkeep';
import { watchNetwork } from '../../lib/sync/watchNetwork';
import { useNotices } from '../../lib/notices/useNotices';
import { useOutboxRunner } from '../../lib/sync/useOutboxRunner';
import { palette } from '../../lib/theme';
import { QuestionSheet } from '../ui/QuestionSheet';
import { Toast } from '../ui/Toast';

/** The screens, and the work that goes on behind all of them. */
export function Shell(): ReactElement {
  useEffect(() => watchNetwork(), []);
  useOutboxRunner();
  useDeletedAccounts();
  useActivityUploads();
  useDownloadUpkeep();
  useNotices();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.canvas } }} />
      <QuestionSheet />
      <Toast />
    </>
  );
}
