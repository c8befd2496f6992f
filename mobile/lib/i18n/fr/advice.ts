import type { advice as english } from '../en/advice';

export const advice: typeof english = { title: 'Idées et conseils' };
