const modules = import.meta.glob('/{features,services,functions/src}/**/*.collection.ts', { eager: true });

/** Every declared collection, by name. A new one is tested without being listed anywhere. */
export const COLLECTIONS = Object.values(modules)
  .flatMap((exported) => Object.entries(exported))
  .filter(([name]) => name.endsWith('Collection'));

export const holds = ({ path, id }, documentPath: string) =>
  new RegExp(`^${`${path}/${id}`.replace(/\{\w+\}/g, '[^/]+')}$`).test(documentPath);

export const collectionAt = (path: string) =>
  COLLECTIONS.find(([, collection]) => holds(collection, path))?.[1];
