import { firstAward, type Award } from '@sentier/core/activity/award';
import { pointsFor } from '@sentier/core/activity/points';
import { getActivity } from '@sentier/core/api/activities';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { useUser } from '../session/store';
import { PHONE_ACTIVITIES } from '../walk/activities';
import { readWithResult, storeUploadResult, type ActivityWithResult } from './uploadResults';

const PENDING_POLL_MS = 5_000;

/** An activity with its points: the server's word once it has spoken, and until then what the same rule gives here. */
export function useAward(id: string): { activity: ActivityWithResult; award: Award } | null {
  const user = useUser();
  const { data: activity } = useQuery({
    queryKey: [PHONE_ACTIVITIES, 'answered', id],
    queryFn: () => readWithResult(id),
  });
  const { data: latest } = useQuery({
    queryKey: ['award', id],
    queryFn: () => callApi(getActivity, { params: { id } }),
    enabled: activity?.award?.pointsStatus === 'pending',
    refetchInterval: PENDING_POLL_MS,
  });
  useEffect(() => {
    if (!latest || latest.pointsStatus === 'pending') return;
    void storeUploadResult(id, { award: latest }).then(() =>
      queryClient.invalidateQueries({ queryKey: [PHONE_ACTIVITIES] }),
    );
  }, [id, latest]);

  if (!activity) return null;
  const isLinked = activity.userId === user?.id && user.loyaltyMemberId !== null;
  return { activity, award: activity.award ?? firstAward(pointsFor(activity.activity, activity), isLinked) };
}
