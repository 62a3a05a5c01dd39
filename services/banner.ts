import { createStore } from 'zustand/vanilla';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export interface BannerContent {
  title: string;
  detail?: string;
  tone: Tone;
  icon?: IconName;
  onPress?: () => void;
  /** The page that it tells of. */
  path?: string;
}

export interface Banner extends BannerContent {
  id: number;
}

export const MOST_BANNERS = 2;
const SHOWN_MS = 5000;
const PROBLEM_SHOWN_MS = 9000;

export const bannerStore = createStore<{ banners: Banner[] }>(() => ({ banners: [] }));

let lastId = 0;

export function dismissBanner(id: number): void {
  bannerStore.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) }));
}

export function clearBanners(): void {
  bannerStore.setState({ banners: [] });
}

export function showBanner(content: BannerContent): void {
  const id = ++lastId;
  bannerStore.setState(({ banners }) => {
    const others = banners.filter(({ title, detail }) => title !== content.title || detail !== content.detail);
    return { banners: [{ ...content, id }, ...others].slice(0, MOST_BANNERS) };
  });
  const isProblem = content.tone === 'danger' || content.tone === 'warning';
  setTimeout(() => dismissBanner(id), isProblem ? PROBLEM_SHOWN_MS : SHOWN_MS);
}
