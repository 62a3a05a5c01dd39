/** Loaded by the entry file, because the system starts the task with no screen. It only sends: it reads no location. */
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { SetBackgroundSending } from './background.types';
import { sendIdleTrays } from './evidence/tray';
import { outbox } from './queue';
import { session } from './session';

const TASK = 'send-outbox';
/** The least that Android allows. iOS chooses for itself. */
const EVERY_MINUTES = 15;

defineTask(TASK, async () => {
  await session.start();
  await sendIdleTrays();
  await outbox.drain();
  return BackgroundTaskResult.Success;
});

export const setBackgroundSending: SetBackgroundSending = (wanted) =>
  wanted ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK);
