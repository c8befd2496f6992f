export function useDownloadUpkeep(): void {}
