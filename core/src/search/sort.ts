/** The orders of a search: nearest start, shortest duration, best rating. The last two settle ties by nearness. */
export const SORTS = ['nearest', 'duration', 'rating'] as const;
export type Sort = (typeof SORTS)[number];

export const DEFAULT_SORT: Sort = 'nearest';
