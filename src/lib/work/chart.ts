/** A round top for an axis, whose half is whole too: 2, 4, 6, 8, 10, 20, 30, 40, 60… */
export function axisTop(largest: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(largest, 1)));
  const steps = unit === 1 ? [2, 4, 6, 8, 10] : [1, 2, 3, 4, 6, 8, 10];
  return unit * (steps.find((step) => step * unit >= largest) ?? 10);
}
