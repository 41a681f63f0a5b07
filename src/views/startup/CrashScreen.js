import FullScreenError from './FullScreenError';

const CrashScreen = ({resetErrorBoundary}) => (
  <FullScreenError
    icon="alert-circle-outline"
    tone="error"
    title="Something went wrong"
    message="Your chats are safe, and waiting messages will still send."
    action={{label: 'Reopen Lanyard', onPress: () => resetErrorBoundary()}}
  />
);

export default CrashScreen;
