import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Card from '../components/Card';
import IdentityAvatar from '../components/IdentityAvatar';
import QrCode from '../components/QrCode';
import {useCopyText} from '../hooks/useCopyText';
import {useIsCompact} from '../hooks/useIsCompact';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';

const OwnCodeCard = () => {
  const {identityId, displayName, contactLink} = useSelector(selectAccount);
  const {share} = usePlatform();
  const copyText = useCopyText();
  const runAction = useRunAction();
  const isCompact = useIsCompact();
  return (
    <Card>
      <View style={styles.identity}>
        {!isCompact && <IdentityAvatar id={identityId} size={56} />}
        <AppText variant="heading" isCentered>
          {displayName}
        </AppText>
        <QrCode
          value={contactLink}
          label="Your QR code"
          maxSize={isCompact ? 232 : 278}
        />
        <AppText variant="secondary" color="textSecondary" isCentered>
          Anyone with this code can add you.
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="share-variant"
          label="Share"
          onPress={() => runAction(() => share.shareText(contactLink))}
        />
        <Button
          variant="tonal"
          icon="content-copy"
          label="Copy link"
          onPress={() => copyText(contactLink)}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 8, paddingVertical: 4},
});

export default OwnCodeCard;
