import { useStore } from 'zustand';
import { bannerStore, type Banner } from '@/services/banner';

export { dismissBanner, showBanner } from '@/services/banner';

export function useBanners(): Banner[] {
  return useStore(bannerStore, (state) => state.banners);
}
