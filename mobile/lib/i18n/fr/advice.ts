import type { advice as english } from '../en/advice';

export const advice: typeof english = { shelf: 'Idées et conseils' };
