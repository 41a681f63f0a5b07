import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {MAX_POST_LENGTH} from '../../limits';
import {selectActiveContacts} from '../../redux/contactsSlice';
import {publishPost} from '../../redux/feedSlice';
import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import {draftSchema} from '../../services/feed/posts';
import {formatCount} from '../../text/counts';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorText from '../components/ErrorText';
import Footnote from '../components/Footnote';
import Input from '../components/Input';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import {useRunAction} from '../hooks/useRunAction';
import {useDiscardGuard} from '../media/useDiscardGuard';
import ComposerToolbar from './ComposerToolbar';
import DraftImages from './DraftImages';
import {VISIBILITY_OPTIONS, describeAudience} from './feedText';
import RulesDialog from './RulesDialog';
import {useDraftImages} from './useDraftImages';

const NewPostScreen = ({navigation}) => {
  const runAction = useRunAction();
  const {feedRulesAccepted} = useSelector(selectSettings);
  const contactCount = useSelector(selectActiveContacts).length;
  const {images, picker, removeImage} = useDraftImages();
  const [text, setText] = useState('');
  const [visibility, setVisibility] = useState('private');
  const [phase, setPhase] = useState('editing');
  const draft = {visibility, text, images};
  const issues = draftSchema.safeParse(draft).error?.issues ?? [];

  useDiscardGuard(
    phase !== 'queued' && (text.trim() !== '' || images.length > 0),
    'Discard this post?',
  );

  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (phase === 'queued') {
      navigation.popTo('Tabs', {screen: 'Feed', params: {visibility}});
    }
  }, [phase, visibility, navigation]);

  const queuePost = async () => {
    setPhase('saving');
    setPhase((await runAction(publishPost(draft))) ? 'queued' : 'editing');
  };

  const acceptRules = async () => {
    setPhase('saving');
    await runAction(updateSettings({feedRulesAccepted: true}));
    await queuePost();
  };

  const submitDraft = () =>
    visibility === 'public' && !feedRulesAccepted
      ? setPhase('askingRules')
      : queuePost();

  const footer = (
    <>
      {issues.some(({path}) => path[0] === 'text') && (
        <ErrorText>{`A post can have up to ${formatCount(MAX_POST_LENGTH, 'character')}.`}</ErrorText>
      )}
      <ComposerToolbar draft={draft} picker={picker}>
        <Button
          label="Post"
          isBusy={phase === 'saving' || phase === 'queued'}
          disabled={issues.length > 0 || picker.isBusy}
          style={styles.button}
          onPress={submitDraft}
        />
      </ComposerToolbar>
    </>
  );

  return (
    <Screen isScrollable title="New Post" footer={footer}>
      <SegmentedControl
        label="Who will see this post"
        options={VISIBILITY_OPTIONS}
        value={visibility}
        onChange={setVisibility}
      />
      <Footnote aria-live="polite">
        {describeAudience(visibility, contactCount)}
      </Footnote>
      <Card style={styles.card}>
        <Input
          autoFocus
          multiline
          label="Post text"
          placeholder="What's new?"
          value={text}
          style={styles.input}
          onChangeText={setText}
        />
        {images.length > 0 && (
          <DraftImages images={images} onRemove={removeImage} />
        )}
      </Card>
      <RulesDialog
        isVisible={phase === 'askingRules'}
        onAccept={acceptRules}
        onClose={() => setPhase('editing')}
      />
      {picker.dialog}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  // Long text scrolls inside the field, so the audience stays on screen.
  input: {flexGrow: 1, height: 96, padding: 0, textAlignVertical: 'top'},
  button: {minWidth: 96},
});

export default NewPostScreen;
