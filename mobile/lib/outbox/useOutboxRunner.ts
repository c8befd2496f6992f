export function useOutboxRunner(): void {}
