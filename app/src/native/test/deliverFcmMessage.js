import { backgroundTasksModule, taskManagerModule } from './expoModules';

/** Runs the registered task as expo-notifications does for a data-only FCM message. */
export function deliverFcmMessage(data) {
  const [taskName] = backgroundTasksModule.registerTaskAsync.mock.lastCall;
  taskManagerModule.emit(taskManagerModule.EVENT_NAME, {
    data: { data: { dataString: null, ...data }, notification: null, priority: 1 },
    error: null,
    executionInfo: { eventId: 'event-id', taskName },
  });
}
