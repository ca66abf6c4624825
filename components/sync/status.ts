import type { IconName } from '../../controls/Icon';
import type { Paint } from '../../Palette';
import type { SaveState, Summary, SyncState } from '../../services/shelf/types';

export interface Status {
  word: string;
  icon: IconName;
  tone: Paint;
  text?: string;
}

const STATUS = {
  notSaved: { word: 'Not saved', icon: 'cloud-alert', tone: 'danger' },
  saving: { word: 'Saving…', icon: 'cloud-sync', tone: 'inkMuted' },
  attention: { word: 'Needs a look', icon: 'cloud-alert', tone: 'caution' },
  guest: {
    word: 'Saved on this device',
    icon: 'cloud-outline',
    tone: 'success',
  },
  offline: {
    word: 'Offline',
    icon: 'cloud-off-outline',
    tone: 'caution',
    text: "Your edits are saved on this device, and go to your account when you're back online.",
  },
  unreachable: {
    word: 'Not synced',
    icon: 'cloud-off-outline',
    tone: 'caution',
    text: "The server isn't answering. Your edits are saved on this device, and go to your account as soon as it does.",
  },
  syncing: {
    word: 'Syncing…',
    icon: 'cloud-sync',
    tone: 'caution',
    text: 'Your edits are saved on this device, and are on their way to your account.',
  },
  saved: {
    word: 'Saved',
    icon: 'cloud-check',
    tone: 'success',
    text: 'Your dashboards are on this device and in your account.',
  },
} satisfies Record<string, Status>;

export const needsLook = ({ alert, damaged, parked, deletedAt }: Summary) =>
  deletedAt === null && Boolean(alert || damaged || parked);

interface Facts {
  guest: boolean;
  saving: SaveState;
  sync: SyncState;
  summaries: Summary[];
}

export function statusOf({ guest, saving, sync, summaries }: Facts): Status {
  if (saving.status !== 'saved') {
    return saving.status === 'failed' ? STATUS.notSaved : STATUS.saving;
  }
  if (sync.status === 'failed' || summaries.some(needsLook)) {
    return STATUS.attention;
  }
  if (guest) {
    return STATUS.guest;
  }
  if (sync.status === 'offline' || sync.status === 'unreachable') {
    return STATUS[sync.status];
  }
  return summaries.some(({ queued, parked }) => queued && !parked)
    ? STATUS.syncing
    : STATUS.saved;
}
