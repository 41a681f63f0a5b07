import Screen from '../components/Screen';
import OwnCodeCard from '../contacts/OwnCodeCard';

const OwnCodeScreen = () => (
  <Screen isScrollable title="My QR Code">
    <OwnCodeCard />
  </Screen>
);

export default OwnCodeScreen;
