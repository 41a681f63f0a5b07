import Badge from '../components/Badge';

const VerificationBadge = ({isVerified}) =>
  isVerified ? (
    <Badge tone="success" icon="check-decagram" label="Verified" />
  ) : (
    <Badge tone="neutral" label="Not verified" />
  );

export default VerificationBadge;
