export { redirectSystemPath } from '@/screens/choose-tool/incomingShare';
