import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {removePost, reportPost} from '../../redux/feedSlice';
import ActionSheet from '../components/ActionSheet';
import IconButton from '../components/IconButton';
import {useContactActions} from '../contacts/useContactActions';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useCopyText} from '../hooks/useCopyText';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';
import {POST_ERROR_TEXTS} from './feedText';
import {useAuthorName} from './useAuthorName';

const REPORT_REASONS = [
  {reason: 'spam', title: 'Spam or a scam', icon: 'email-alert-outline'},
  {
    reason: 'harassment',
    title: 'Harassment or hate',
    icon: 'account-alert-outline',
  },
  {
    reason: 'explicit',
    title: 'Sexual or violent content',
    icon: 'eye-off-outline',
  },
  {reason: 'illegal', title: 'Something illegal', icon: 'gavel'},
  {reason: 'other', title: 'Something else', icon: 'flag-outline'},
];

const PostMenuButton = ({post}) => {
  const runAction = useRunAction();
  const confirmAndRun = useConfirmAndRun();
  const copyText = useCopyText();
  const {showToast} = useFeedback();
  const {confirmBlock} = useContactActions();
  const name = useAuthorName(post);
  const isOwn = useSelector(selectSelfId) === post.authorId;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const confirmDelete = () =>
    confirmAndRun(
      {
        title: 'Delete this post?',
        message: post.status
          ? "It won't be posted."
          : "It's deleted for everyone, with its photos and reactions.",
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      removePost(post),
    );

  const sendReport = async reason => {
    if (await runAction(reportPost(post, reason), POST_ERROR_TEXTS)) {
      showToast('Report sent. Thank you.');
    }
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Post options"
        color="text"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        label="Post options"
        isVisible={openSheet === 'menu'}
        actions={[
          post.text && {
            title: 'Copy text',
            icon: 'content-copy',
            onPress: () => copyText(post.text),
          },
          !isOwn &&
            post.visibility === 'public' && {
              title: 'Report post',
              icon: 'flag-outline',
              onPress: () => setOpenSheet('report'),
            },
          isOwn
            ? {
                title: 'Delete post',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: confirmDelete,
              }
            : {
                title: `Block ${name}`,
                icon: 'cancel',
                isDestructive: true,
                onPress: () => confirmBlock(post.authorId, name),
              },
        ]}
        onClose={closeSheet}
      />
      <ActionSheet
        title="What's wrong with this post?"
        message="Your report goes to the people who run this server. The author isn't told."
        isVisible={openSheet === 'report'}
        actions={REPORT_REASONS.map(({reason, ...row}) => ({
          ...row,
          onPress: () => sendReport(reason),
        }))}
        onClose={closeSheet}
      />
    </>
  );
};

export default PostMenuButton;
