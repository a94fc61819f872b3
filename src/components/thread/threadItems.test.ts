import { listThreadItems } from './threadItems';

test('lists stored replies oldest first, then pending ones', () => {
  const pages = [{ items: [{ id: 'c' }, { id: 'b' }] }, { items: [{ id: 'a' }] }];

  const items = listThreadItems(pages, [{ id: 'd' }]);

  expect(items.map((item) => item.id)).toEqual(['a', 'b', 'c', 'd']);
});

test('lists a stored reply once while its acknowledgement is outstanding', () => {
  expect(listThreadItems([{ items: [{ id: 'a' }] }], [{ id: 'a' }])).toHaveLength(1);
});
