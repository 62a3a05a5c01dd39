export { Root as default } from '@/components/shell/Root';
export { Crash as ErrorBoundary } from '@/components/shell/Crash';
