import { fold } from './search';

/** "Ngọc Lan" for "Nguyễn Thị Ngọc Lan": what colleagues call her. */
export function shortName(fullName: string): string {
  const [last = '', middle] = fullName.trim().split(/\s+/).slice(1).reverse();
  if (!last) return fullName;
  return middle && !['Thị', 'Văn'].includes(middle) ? `${middle} ${last}` : last;
}

/** Vietnamese lists are ordered by given name, which comes last. */
export function sortNameOf(fullName: string): string {
  return fold(fullName).split(/\s+/).reverse().join(' ');
}
