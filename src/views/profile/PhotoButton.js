import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../../assets/spacing';
import {selectSelfId} from '../../redux/accountSlice';
import {
  removeProfilePhoto,
  selectProfilePhotoUri,
  setProfilePhoto,
} from '../../redux/profilePhotosSlice';
import {PROFILE_PHOTO_OPTIONS} from '../../services/contacts/profilePhotoService';
import ActionSheet from '../components/ActionSheet';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import {useRunAction} from '../hooks/useRunAction';
import {useMediaPicker} from '../media/useMediaPicker';
import {createThemedStyles, useColor} from '../theme/themeContext';
import {PROFILE_AVATAR_SIZE} from './ProfileSummary';

const PhotoButton = () => {
  const styles = useStyles();
  const iconColor = useColor('onAccent');
  const runAction = useRunAction();
  const selfId = useSelector(selectSelfId);
  const photoUri = useSelector(state => selectProfilePhotoUri(state, selfId));
  const [isChoosing, setIsChoosing] = useState(false);
  const picker = useMediaPicker(
    ([image]) => runAction(setProfilePhoto(image)),
    PROFILE_PHOTO_OPTIONS,
  );
  return (
    <>
      <Touchable
        label={photoUri ? 'Change photo' : 'Add a photo'}
        disabled={picker.isBusy}
        onPress={() => setIsChoosing(true)}>
        <IdentityAvatar id={selfId} size={PROFILE_AVATAR_SIZE} />
        <View style={styles.badge}>
          {picker.isBusy ? (
            <ActivityIndicator aria-hidden color={iconColor} />
          ) : (
            <Icon name="camera" size={16} color={iconColor} />
          )}
        </View>
      </Touchable>
      <ActionSheet
        title="Profile photo"
        message="It's sent to your contacts, end-to-end encrypted."
        isVisible={isChoosing}
        actions={[
          {
            title: 'Choose a photo',
            icon: 'image-outline',
            onPress: () =>
              picker.pickFromLibrary({mediaType: 'photo', maxCount: 1}),
          },
          {
            title: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => picker.captureWithCamera({mediaType: 'photo'}),
          },
          photoUri && {
            title: 'Remove photo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => runAction(removeProfilePhoto()),
          },
        ]}
        onClose={() => setIsChoosing(false)}
      />
      {picker.dialog}
    </>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));

export default PhotoButton;
