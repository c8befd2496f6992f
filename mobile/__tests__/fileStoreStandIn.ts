// `lib/files/fileStore` with no disk: a file is only a name.
const paths = new Set();

export const fileStore = {
  copyIn: async (_uri, path) => void paths.add(path),
  uriOf: async (path) => `file:///${path}`,
  sizeBytes: async (path) => (paths.has(path) ? 1 : null),
  list: async (folder) => [...paths].filter((path) => path.startsWith(`${folder}/`)),
  remove: async (path) => void paths.delete(path),
};
