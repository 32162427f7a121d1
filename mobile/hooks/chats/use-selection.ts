import { useState } from 'react';

/** The chosen items of a multiple-choice list. They stay chosen while the list is filtered. */
export function useSelection<Item extends { id: string }>() {
  const [items, setItems] = useState<Item[]>([]);
  const hasItem = (item: Item) => items.some(({ id }) => id === item.id);
  const toggleItem = (item: Item) =>
    setItems(hasItem(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]);
  return { items, ids: items.map(({ id }) => id), hasItem, toggleItem };
}

export type Selection<Item extends { id: string }> = ReturnType<typeof useSelection<Item>>;
