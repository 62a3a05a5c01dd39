import type { IconName } from '@/constants/icons';

export interface Tab {
  label: string;
  href: '/' | '/map' | '/messages' | '/settings';
  icon: IconName;
  /** The pages that belong under it. */
  pages: RegExp;
}

export const TABS: Tab[] = [
  { label: 'Jobs', href: '/', icon: 'briefcase', pages: /^\/($|jobs\/)/ },
  { label: 'Map', href: '/map', icon: 'map', pages: /^\/map/ },
  { label: 'Messages', href: '/messages', icon: 'chatbubbles', pages: /^\/(messages|chat\/)/ },
  { label: 'Settings', href: '/settings', icon: 'settings', pages: /^\/settings/ },
];
