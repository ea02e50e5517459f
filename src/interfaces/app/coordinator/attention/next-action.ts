/** A button on a card: it rings someone, leads somewhere or opens a dialog. */
export interface NextAction {
  label: string;
  phone?: string;
  address?: string;
  run?: () => Promise<unknown>;
}
