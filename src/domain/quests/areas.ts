import { CATEGORIES, type Category } from '../journal/model';

/** The areas with one turned on or off, or null where that would leave none. */
export function toggleArea(
  areas: readonly Category[],
  area: Category
): Category[] | null {
  const toggled = CATEGORIES.filter(
    (each) => areas.includes(each) !== (each === area)
  );
  return toggled.length > 0 ? toggled : null;
}
