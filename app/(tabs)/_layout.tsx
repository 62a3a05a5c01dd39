export { TabPages as default } from '@/components/shell/TabPages';
