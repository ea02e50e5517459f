import { fold } from '../text/search';

/** "NGUYEN THI NGOC LAN": a name as banks write it. */
export function holderNameOf(name: string): string {
  return fold(name)
    .toUpperCase()
    .replace(/[^A-Z0-9]+/g, ' ')
    .trim();
}

/** What the nurse reads on her bank statement. */
export function transferMessage(month: string): string {
  return `LUONG THANG ${month.slice(5)} ${month.slice(0, 4)}`;
}
