import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { QuestionSheet } from '../components/ui/QuestionSheet';
import { Toast } from '../components/ui/Toast';
import { queries } from '../lib/api/queries';

// Nothing is left waiting on a timer once a test ends.
queries.setDefaultOptions({
  queries: { ...queries.getDefaultOptions().queries, gcTime: Infinity, retry: false },
  mutations: { ...queries.getDefaultOptions().mutations, gcTime: Infinity },
});

export function renderInApp(view) {
  queries.clear();
  return render(
    <QueryClientProvider client={queries}>
      {view}
      <QuestionSheet />
      <Toast />
    </QueryClientProvider>,
  );
}
