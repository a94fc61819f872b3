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
