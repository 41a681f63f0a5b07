import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {createSerialQueue} from '../../async/serialQueue';
import {assertNoCall, onActiveCall} from './callGuard';

const SPEEDS = [1, 1.5, 2];
const IDLE = {messageId: null, isPlaying: false, positionSeconds: 0};

export const INITIAL_PLAYBACK = {...IDLE, speed: SPEEDS[0]};

/** Plays one voice message at a time. A pause releases the system's player and keeps the position. */
export const createVoicePlayer = ({
  platform,
  scope,
  timeline,
  conversations,
  attachments,
  calls,
}) => {
  const changed = createEmitter();
  const runSerially = createSerialQueue();
  let playback = INITIAL_PLAYBACK;
  let player = null;

  const updatePlayback = changes => {
    playback = {...playback, ...changes};
    changed.emit();
  };

  const releasePlayer = async changes => {
    const releasedPlayer = player;
    player = null;
    await releasedPlayer?.stop();
    updatePlayback({isPlaying: false, ...changes});
  };

  const pausePlayback = () => runSerially(() => releasePlayer());
  const stopPlayback = () => runSerially(() => releasePlayer(IDLE));

  const selectMessage = async ({id}) => {
    if (playback.messageId !== id) {
      await releasePlayer({...IDLE, messageId: id});
    }
  };

  const playMessage = async message => {
    assertNoCall(calls);
    await selectMessage(message);
    const {positionSeconds, speed} = playback;
    player ??= await platform.audio
      .startPlayback(await attachments.decrypt(message.attachment.id), {
        onPosition: seconds => updatePlayback({positionSeconds: seconds}),
        onEnd: () => scope.runTask(stopPlayback),
      })
      .catch(cause => {
        throw new AppError('playback_failed', 'cannot start the player', {
          cause,
        });
      });
    await player.seek(positionSeconds);
    await player.setSpeed(speed);
    updatePlayback({isPlaying: true});
  };

  timeline.onRemoved((transaction, {id}) => {
    if (id === playback.messageId) {
      scope.runTask(stopPlayback);
    }
  });
  onActiveCall(calls, () => scope.runTask(pausePlayback));
  conversations.onActiveChanged(() => scope.runTask(pausePlayback));
  scope.addCleanup(() => stopPlayback().catch(platform.reportError));

  return {
    getPlayback: () => playback,
    subscribe: changed.subscribe,
    play: message => runSerially(() => playMessage(message)),
    pause: pausePlayback,
    seek: (message, positionSeconds) =>
      runSerially(async () => {
        await selectMessage(message);
        await player?.seek(positionSeconds);
        updatePlayback({positionSeconds});
      }),
    cycleSpeed: () =>
      runSerially(async () => {
        const speed =
          SPEEDS[(SPEEDS.indexOf(playback.speed) + 1) % SPEEDS.length];
        await player?.setSpeed(speed);
        updatePlayback({speed});
      }),
  };
};
