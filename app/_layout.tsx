export { AppShell as default } from '../src/components/shell/AppShell';
export { RecoveryScreen as ErrorBoundary } from '../src/components/shell/RecoveryScreen';
