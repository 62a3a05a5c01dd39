export { OnboardingScreen as default } from '@/components/people/OnboardingScreen';
