import { createStore } from 'zustand';

import type { Message, TypingEvent } from '@/services/api/generated';
import { createTimer, type Timer } from '@/services/device/createTimer';
import type { Clock, RealtimeSocket, Unsubscribe } from '@/services/device/DeviceServices';

const reportIntervalMs = 3000;
const typingTimeoutMs = 5000;

interface Typist extends TypingEvent {
  expiresAt: number;
}

/** Tracks who is typing in the conversations that are on screen. */
export class TypingTracker {
  /** Ordered by `expiresAt`. */
  readonly store = createStore<{ typists: Typist[] }>(() => ({ typists: [] }));

  private readonly subscriberCounts = new Map<string, number>();
  private readonly lastReportTimes = new Map<string, number>();
  private readonly expiryTimer: Timer;
  private isConnected = false;

  constructor(
    private readonly socket: RealtimeSocket,
    private readonly clock: Clock,
    userId: string,
  ) {
    this.expiryTimer = createTimer(clock);
    socket.on('connect', () => {
      this.isConnected = true;
      for (const conversationId of this.subscriberCounts.keys()) {
        this.emitEvent('conversation:join', conversationId);
      }
    });
    socket.on('disconnect', () => {
      this.isConnected = false;
      this.setTypists([]);
    });
    socket.on('typing', (event: TypingEvent) => {
      if (event.userId !== userId) {
        const expiresAt = clock.getNow() + typingTimeoutMs;
        this.setTypists([...this.getOtherTypists(event), { ...event, expiresAt }]);
      }
    });
    socket.on('message:new', ({ conversationId, senderId }: Message) => {
      this.lastReportTimes.delete(conversationId);
      this.setTypists(this.getOtherTypists({ conversationId, userId: senderId }));
    });
  }

  watchConversation(conversationId: string): Unsubscribe {
    const subscriberCount = this.subscriberCounts.get(conversationId) ?? 0;
    this.subscriberCounts.set(conversationId, subscriberCount + 1);
    if (subscriberCount === 0) {
      this.emitEvent('conversation:join', conversationId);
    }
    return () => {
      const remainingCount = (this.subscriberCounts.get(conversationId) ?? 0) - 1;
      this.subscriberCounts.set(conversationId, remainingCount);
      if (remainingCount === 0) {
        this.subscriberCounts.delete(conversationId);
        this.emitEvent('conversation:leave', conversationId);
      }
    };
  }

  /** May be called on every keystroke. */
  reportTyping(conversationId: string): void {
    const now = this.clock.getNow();
    if (now - (this.lastReportTimes.get(conversationId) ?? 0) >= reportIntervalMs) {
      this.lastReportTimes.set(conversationId, now);
      this.emitEvent('typing', conversationId);
    }
  }

  /** Socket.IO would buffer events while disconnected and deliver them late. */
  private emitEvent(eventName: string, conversationId: string): void {
    if (this.isConnected) {
      this.socket.emit(eventName, { conversationId });
    }
  }

  private getOtherTypists({ conversationId, userId }: TypingEvent): Typist[] {
    return this.store
      .getState()
      .typists.filter(
        (typist) => typist.conversationId !== conversationId || typist.userId !== userId,
      );
  }

  private setTypists(typists: Typist[]): void {
    this.store.setState({ typists });
    this.expiryTimer.cancel();
    const [firstTypist, ...laterTypists] = typists;
    if (firstTypist) {
      const delayMs = firstTypist.expiresAt - this.clock.getNow();
      this.expiryTimer.start(() => this.setTypists(laterTypists), delayMs);
    }
  }
}
