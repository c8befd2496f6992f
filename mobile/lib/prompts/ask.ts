import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  hint?: string;
  /** The first is the main one. */
  answers: { value: Answer; label: string; danger?: boolean }[];
  /** The label of the way out, where "Cancel" would not do. */
  dismissLabel?: string;
}

export const useQuestion = create<{ question: Question; reply(answer: string | null): void } | null>(
  () => null,
);

/** Asks in a sheet. Gives the chosen value, or null when the user backs out. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  useQuestion.getState()?.reply(null);
  return new Promise((resolve) => {
    const reply = (answer: string | null): void => {
      resolve(answer as Answer | null);
      // A question that follows at once takes over the open sheet: iOS refuses to present one while another is leaving.
      setTimeout(() => {
        if (useQuestion.getState()?.reply === reply) useQuestion.setState(null, true);
      });
    };
    useQuestion.setState({ question, reply }, true);
  });
}

/** Asks before something that cannot be undone. */
export async function confirmLoss({
  label,
  ...question
}: Omit<Question, 'answers'> & { label: string }): Promise<boolean> {
  return (await ask({ ...question, answers: [{ value: 'yes', label, danger: true }] })) === 'yes';
}
