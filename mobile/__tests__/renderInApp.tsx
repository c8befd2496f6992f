import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { QuestionSheet } from '../components/ui/QuestionSheet';
import { Toast } from '../components/ui/Toast';
import { queryClient } from '../lib/api/queryClient';

// Nothing is left waiting on a timer once a test ends.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity, retry: false },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

export function renderInApp(view) {
  queryClient.clear();
  return render(
    <QueryClientProvider client={queryClient}>
      {view}
      <QuestionSheet />
      <Toast />
    </QueryClientProvider>,
  );
}
