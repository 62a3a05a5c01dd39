import { device } from '@/services/auth/device';
import { createSession } from './auth/machine';
import { transport } from './auth/transport';

export const session = createSession({
  device,
  transport,
  clock: {
    now: () => Date.now(),
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
  },
});

export const sessionStore = session.store;
