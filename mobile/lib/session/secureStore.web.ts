const KEY = 'sentier.tokens';

export const readSecret = async (): Promise<string | null> => localStorage.getItem(KEY);
export const writeSecret = async (secret: string): Promise<void> => localStorage.setItem(KEY, secret);
export const dropSecret = async (): Promise<void> => localStorage.removeItem(KEY);
