export { LogAttemptScreen as default } from '@/components/attempts/LogAttemptScreen';
