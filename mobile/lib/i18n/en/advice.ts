export const advice = { title: 'Ideas and advice' };
