export { SignedInScreen as default } from '@/screens/signed-in/SignedInScreen';
