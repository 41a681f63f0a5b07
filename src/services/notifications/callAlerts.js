import {groupItems} from '../../arrays';
import {isAwaitingAnswer, isCallScreenVisible} from '../calls/callState';
import {
  INCOMING_CALL_ID,
  describeIncomingCall,
  describeMissedCalls,
  getMissedCallNotificationId,
} from './notificationContent';

/**
 * Returns `getOpenChatId`. The call screen deactivates the conversation that it
 * covers, which still counts as open because the user returns to it.
 */
const trackOpenChat = ({platform, conversations, calls}) => {
  let coveredId = null;
  calls.subscribe((call, previous) => {
    if (!isCallScreenVisible(call)) {
      coveredId = null;
    } else if (!isCallScreenVisible(previous)) {
      coveredId = conversations.getActiveId();
    }
  });
  return () =>
    platform.appState.isForeground()
      ? (conversations.getActiveId() ?? coveredId)
      : null;
};

/** Keeps one notification for each contact with unseen missed calls. */
export const startMissedCallAlerts = (services, presenter) => {
  const {storage, callLog} = services;
  const getOpenChatId = trackOpenChat(services);
  const groupUnseenCalls = () =>
    groupItems(
      callLog.records.list().filter(record => record.isUnseen),
      record => record.conversationId,
    );
  let unseenCalls = groupUnseenCalls();

  const isSuppressed = id =>
    !unseenCalls.has(id) ||
    storage.conversations.get(id)?.muted ||
    getOpenChatId() === id;

  const refreshContact = (id, options) =>
    presenter.refresh(
      getMissedCallNotificationId(id),
      context =>
        isSuppressed(id)
          ? null
          : describeMissedCalls({...context, records: unseenCalls.get(id)}),
      options,
    );

  callLog.records.subscribe(() => {
    const previous = unseenCalls;
    unseenCalls = groupUnseenCalls();
    for (const id of new Set([...previous.keys(), ...unseenCalls.keys()])) {
      const addedCount =
        (unseenCalls.get(id)?.length ?? 0) - (previous.get(id)?.length ?? 0);
      if (addedCount !== 0) {
        refreshContact(id, {isNew: addedCount > 0});
      }
    }
  });
  presenter.onSettingsChanged(() =>
    [...unseenCalls.keys()].forEach(id => refreshContact(id)),
  );
};

/** Shows a ringing call as a notification while the app is in the background. */
export const startIncomingCallAlerts = (
  {platform, scope, calls},
  presenter,
) => {
  const {appState} = platform;
  let isAlerting = false;

  const refreshAlert = () => {
    const call = calls.getCall();
    const shouldAlert =
      isAwaitingAnswer(call, 'in') && !appState.isForeground();
    if (shouldAlert !== isAlerting) {
      isAlerting = shouldAlert;
      presenter.refresh(
        INCOMING_CALL_ID,
        context =>
          shouldAlert ? describeIncomingCall({...context, call}) : null,
        {isNew: true},
      );
    }
  };

  calls.subscribe(refreshAlert);
  scope.addCleanup(appState.subscribe(refreshAlert));
};
