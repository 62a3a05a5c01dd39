import type { Haptics } from './haptics.types';

const still = (): void => undefined;

export const haptics: Haptics = { light: still, medium: still, success: still, error: still };
