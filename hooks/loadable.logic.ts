export type Loadable<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

export function allLoaded<const Parts extends unknown[]>(
  ...parts: { [Index in keyof Parts]: Loadable<Parts[Index]> }
): Loadable<Parts> {
  const failed = parts.filter((part) => part.status === 'failed');
  if (failed[0]) return { ...failed[0], retry: () => failed.forEach((part) => part.retry()) };
  if (parts.some((part) => part.status === 'loading')) return { status: 'loading' };
  return { status: 'ready', data: parts.map((part) => part.data) as Parts };
}

export const mapLoaded = <From, To>(loadable: Loadable<From>, convert: (data: From) => To): Loadable<To> =>
  loadable.status === 'ready' ? { status: 'ready', data: convert(loadable.data) } : loadable;

export type PagedList<Item> = Loadable<Item[]> & {
  /** `stalled` means that the last read found too little, so the next one waits to be asked for. */
  more: 'none' | 'available' | 'loading' | 'stalled' | 'failed';
  /** How many entries this build could not read. */
  unreadable?: number;
  loadMore(): void;
  refresh?(): Promise<unknown>;
};

export const mapList = <From, To>(list: PagedList<From>, convert: (items: From[]) => To[]): PagedList<To> =>
  list.status === 'ready' ? { ...list, data: convert(list.data) } : list;
