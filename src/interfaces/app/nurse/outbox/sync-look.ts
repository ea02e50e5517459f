import type { SyncState } from '#lib/outbox/sync-list';
import type { IconName } from '#interfaces/app/ui/parts/icons';
import type { Tone } from '#interfaces/app/ui/parts/tone';

export const syncLooks: Record<SyncState, { tone: Tone; icon: IconName }> = {
  stuck: { tone: 'red', icon: 'warning' },
  start_refused: { tone: 'red', icon: 'swap' },
  request_refused: { tone: 'red', icon: 'chat' },
  door_refused: { tone: 'red', icon: 'location' },
  photo_refused: { tone: 'red', icon: 'image' },
  declined: { tone: 'red', icon: 'ban' },
  waiting: { tone: 'amber', icon: 'cloud-upload' },
  photo_waiting: { tone: 'amber', icon: 'image' },
  held: { tone: 'blue', icon: 'hourglass' },
  accepted: { tone: 'green', icon: 'check' },
  sent: { tone: 'green', icon: 'cloud-done' },
};
