import { limits } from '#shared/limits';
import { ApiFailure } from '../api/api-failure';

/** A copy to send, because a browser refuses to send a file that was saved again since it was chosen. */
export async function copyOfSpreadsheet(chosen: File): Promise<File> {
  if (chosen.size > limits.spreadsheetBytes)
    throw new ApiFailure('refused', { title: 'Too large', status: 413, code: 'too_large' });
  return new File([await chosen.arrayBuffer()], chosen.name);
}
