import EmptyState from '../components/EmptyState';

const CrashScreen = ({resetErrorBoundary}) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title="Something went wrong"
    message="Your chats are safe, and waiting messages will still send."
    action={{label: 'Reopen Lanyard', onPress: () => resetErrorBoundary()}}
  />
);

export default CrashScreen;
