import { signedIn } from '@/components/shell/signedIn';

export default signedIn('DeleteAccountScreen');
