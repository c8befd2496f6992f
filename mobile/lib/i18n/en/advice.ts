export const advice = { shelf: 'Ideas and advice' };
