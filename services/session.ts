import { clock } from './clock';
import { device } from '@/services/auth/device';
import { createSession } from './auth/machine';
import { transport } from './auth/transport';

export const session = createSession({ clock, device, transport });

export const sessionStore = session.store;
