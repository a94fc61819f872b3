import type {
  FetchArgs,
  FetchBaseQueryError,
  QueryReturnValue,
} from '@reduxjs/toolkit/query/react';

export interface ItemList<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. The empty cursor requests the first page. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: ItemList<unknown>): Cursor => lastPage.nextCursor,
};

export function listPageItems<Item>(pages: ItemList<Item>[] = []): Item[] {
  return pages.flatMap((page) => page.items);
}

type Result<Data> = QueryReturnValue<Data, FetchBaseQueryError, object>;

/** The `queryFn` of a list that the app needs in full. */
export async function fetchAllPages<Item>(
  { url, params }: FetchArgs,
  sendRequest: (request: FetchArgs) => Result<unknown> | PromiseLike<Result<unknown>>,
): Promise<Result<Item[]>> {
  let items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const { data, error } = await sendRequest({ url, params: { ...params, cursor } });
    if (error) {
      return { error };
    }
    const page = data as ItemList<Item>;
    items = items.concat(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
