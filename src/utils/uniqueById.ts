export function uniqueById<Item extends {id: string}>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}
