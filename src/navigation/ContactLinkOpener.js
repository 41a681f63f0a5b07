import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

const ContactLinkOpener = ({link, onOpened}) => {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.navigate('ContactPreview', {link});
    onOpened();
  }, [link, navigation, onOpened]);
  return null;
};

export default ContactLinkOpener;
