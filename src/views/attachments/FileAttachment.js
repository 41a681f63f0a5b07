import {useState} from 'react';
import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import ActionSheet from '../components/ActionSheet';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';
import {getDetailColor} from '../conversation/bubbleStyle';
import {formatFileSize} from '../format/fileSize';
import {createThemedStyles} from '../theme/themeContext';
import {getFileIcon} from './attachmentFormat';
import {useExportActions} from './useExportActions';
import {useTransfer} from './useTransfer';

const FileAttachment = ({message, meta, onLongPress}) => {
  const styles = useStyles();
  const {name, mime, sizeBytes, status} = message.attachment;
  const transfer = useTransfer(message);
  const {openFile, saveFile, shareFile} = useExportActions(message.attachment);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const detail = transfer?.text ?? formatFileSize(sizeBytes);

  return (
    <View style={[styles.content, !meta && styles.aboveCaption]}>
      <View style={styles.row}>
        <Touchable
          label={`${name}, ${detail}`}
          style={styles.file}
          onPress={() => setIsMenuVisible(status === 'ready')}
          onLongPress={onLongPress}>
          <View
            style={[styles.tile, message.isOutgoing && styles.outgoingTile]}>
            <Icon name={getFileIcon(mime)} color="onAccentContainer" />
          </View>
          <View style={styles.texts}>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              ellipsizeMode="middle">
              {name}
            </AppText>
            <AppText
              variant="caption"
              color={getDetailColor(message, transfer)}>
              {detail}
            </AppText>
          </View>
        </Touchable>
        {transfer?.action && (
          <IconButton
            size={22}
            color="text"
            style={styles.action}
            {...transfer.action}
          />
        )}
      </View>
      {transfer?.percentage !== undefined && (
        <View
          role="progressbar"
          aria-label="Transfer"
          aria-valuenow={transfer.percentage}
          style={styles.track}>
          <View style={[styles.bar, {width: `${transfer.percentage}%`}]} />
        </View>
      )}
      {meta}
      <ActionSheet
        isVisible={isMenuVisible}
        title={name}
        message={formatFileSize(sizeBytes)}
        actions={[
          {icon: 'open-in-new', title: 'Open', onPress: openFile},
          {icon: 'tray-arrow-down', title: 'Save', onPress: saveFile},
          {icon: 'share-variant', title: 'Share', onPress: shareFile},
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingHorizontal: 12, paddingTop: 10, paddingBottom: 8},
  aboveCaption: {paddingBottom: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  file: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentContainer,
  },
  outgoingTile: {backgroundColor: colors.surface},
  texts: {flex: 1},
  action: {marginEnd: -10},
  track: {
    height: 4,
    marginVertical: 8,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.pressed,
  },
  bar: {height: '100%', backgroundColor: colors.accent},
}));

export default FileAttachment;
