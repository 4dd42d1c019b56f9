export type SendState = 'sending' | 'failed' | 'sent' | 'read';

interface SendProgress {
  createdAt: string;
  pending?: { failure?: unknown };
}

/** `readByAllAt` is the time up to which every other participant has read. */
export function getSendState({ createdAt, pending }: SendProgress, readByAllAt = ''): SendState {
  if (pending) {
    return pending.failure ? 'failed' : 'sending';
  }
  return createdAt <= readByAllAt ? 'read' : 'sent';
}
