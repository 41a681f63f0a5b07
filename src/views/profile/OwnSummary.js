import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import PhotoButton from './PhotoButton';
import ProfileSummary from './ProfileSummary';
import RenameDialog from './RenameDialog';

const OwnSummary = () => {
  const navigation = useNavigation();
  const {displayName} = useSelector(selectAccount);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <ProfileSummary
      avatar={<PhotoButton />}
      name={displayName}
      caption="Only your contacts see your photo.">
      <ButtonRow>
        <Button
          variant="tonal"
          icon="pencil-outline"
          label="Edit name"
          onPress={() => setIsRenaming(true)}
        />
        <Button
          variant="tonal"
          icon="qrcode"
          label="My QR code"
          onPress={() => navigation.navigate('OwnCode')}
        />
      </ButtonRow>
      <RenameDialog
        displayName={displayName}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </ProfileSummary>
  );
};

export default OwnSummary;
