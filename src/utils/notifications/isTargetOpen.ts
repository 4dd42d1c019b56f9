import type { NotificationTarget } from '@/services/api/generated';

interface FocusedRoute {
  name: string;
  params?: { taskId?: string; conversationId?: string };
}

/** Reports whether `route` shows the messages of the conversation that `target` belongs to. */
export function isTargetOpen(target: NotificationTarget, route: FocusedRoute | undefined): boolean {
  switch (route?.name) {
    case 'Task':
      return route.params?.taskId === target.taskId;
    case 'Conversation':
      return route.params?.conversationId === target.conversationId;
    default:
      return false;
  }
}
