export type Haptics = Record<'light' | 'medium' | 'success' | 'error', () => void>;
