import {ScrollView} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';
import Overlay from './Overlay';

/** `confirm` holds the main button's props. `children` go above the buttons. */
const Dialog = ({
  icon,
  tone,
  title,
  message,
  cancelLabel = 'Cancel',
  confirm,
  onClose,
  children,
  ...overlayProps
}) => {
  const styles = useStyles();
  return (
    <Overlay
      position="center"
      label={title}
      style={styles.dialog}
      onClose={onClose}
      {...overlayProps}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        {icon && <IconTile icon={icon} tone={tone} size={48} />}
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
        )}
        {children}
        <ButtonRow>
          <Button variant="tonal" label={cancelLabel} onPress={onClose} />
          {confirm && <Button {...confirm} />}
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: 16, padding: 20},
  message: {marginTop: -8},
}));

export default Dialog;
