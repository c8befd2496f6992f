import { listArticles } from '@sentier/core/api/advice';
import { signOut } from '@sentier/core/api/accounts';
import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { z } from 'zod';
import { explain } from '../explain';
import { http } from '../http';
import { isOnline, setOnline, useOutage } from '../online';
import { sendRequest } from '../sendRequest';
import { staleWhileRevalidate } from '../staleWhileRevalidate';

function answerWith(status, data) {
  http.defaults.adapter = async (config) => {
    const response = { status, data, config, headers: {} };
    if (status < 300) return response;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
  };
}
const read = () => sendRequest(listArticles, { query: {} });
const write = () => sendRequest(signOut, { body: { refreshToken: 'x' } });

beforeEach(() => setOnline(true));

test.each([
  [200, 'login_page', 'This Wi-Fi asks you to log in'],
  [511, 'login_page', 'This Wi-Fi asks you to log in'],
  [502, 'server_down', 'Sentier’s server is not answering'],
  [404, 'server_down', 'Sentier’s server is not answering'],
])(
  'a page with status %i is not an answer of ours, until the server is back',
  async (status, outage, text) => {
    answerWith(status, '<html>Welcome</html>');
    const failure = await read().catch((error) => error);
    expect([failure.status, useOutage.getState(), isOnline(), explain(failure)]).toEqual([
      null,
      outage,
      false,
      text,
    ]);
    answerWith(200, { items: [] });
    await read();
    expect([useOutage.getState(), isOnline()]).toEqual([null, true]);
  },
);

test.each([200, 413])(
  'a write that meets a page with status %i is neither done nor refused',
  async (status) => {
    answerWith(status, '<html>No</html>');
    await expect(write()).rejects.toMatchObject({ status: null, problem: null });
    expect(isOnline()).toBe(true);
  },
);

test('a stored answer shows while the signal hangs, and stays when the call fails', async () => {
  const query = (fetchFresh) => ({
    queryKey: ['a'],
    queryFn: staleWhileRevalidate('a', fetchFresh, z.string()),
  });
  const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await newClient().fetchQuery(query(async () => 'stored'));

  const client = newClient();
  let fail;
  const hanging = client.prefetchQuery(query(() => new Promise((_, reject) => (fail = reject))));
  await waitFor(() => expect(client.getQueryData(['a'])).toBe('stored'));
  fail(new Error('timeout'));
  await hanging;
  expect(client.getQueryState(['a'])).toMatchObject({ data: 'stored', status: 'error' });
  expect(await client.fetchQuery(query(async () => 'fresh'))).toBe('fresh');
});
