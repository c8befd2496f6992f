import { ask, useQuestion } from '../ask';

const question = (title) => ({ title, answers: [{ value: 'yes', label: 'Yes' }] });

test('the sheet stays open from one question to the next, and closes after the last', async () => {
  jest.useFakeTimers();
  const shown = [];
  useQuestion.subscribe((asking) => shown.push(asking?.question.title ?? null));
  const answers = (async () => [await ask(question('Stop?')), await ask(question('Discard?'))])();

  for (const answer of ['yes', null]) {
    useQuestion.getState().reply(answer);
    await Promise.resolve();
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(await answers).toEqual(['yes', null]);
  expect(shown).toEqual(['Stop?', 'Discard?', null]);
});
