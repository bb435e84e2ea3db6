const isInside = (path, directory) =>
  directory === '' || path === directory || path.startsWith(`${directory}/`);

export function deleteSubtree(files, directory) {
  for (const path of files.keys()) {
    if (isInside(path, directory)) files.delete(path);
  }
}

/** The device's file interface over a Map from path to bytes. A file's URI is its path. */
export function createMemoryFileArea(files, beforeWrite) {
  return {
    readFile: async (path) => files.get(path) ?? null,
    async writeFile(path, bytes) {
      beforeWrite(bytes.length);
      files.set(path, bytes);
      return path;
    },
    async removePath(path) {
      beforeWrite(0);
      deleteSubtree(files, path);
    },
    async listFiles(directory) {
      return [...files]
        .filter(([path]) => isInside(path, directory))
        .map(([path, bytes], index) => ({
          path: path.slice(directory.length + 1),
          byteCount: bytes.length,
          modifiedAt: index,
        }));
    },
  };
}
