export const favorites = {
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  removed: '“{{title}}” was removed from your favorites.',
  undo: 'Undo',
  empty: 'No favorites yet — tap the heart on a route.',
  refused: '“{{title}}” could not be changed in your favorites. {{reason}}',
};
