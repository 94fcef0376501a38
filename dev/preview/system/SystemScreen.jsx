import AppIcon from './AppIcon.jsx';
import Notification from './Notification.jsx';

/** What the phone shows while it is locked or the app is in the background. */
export default function SystemScreen({ controls, notifications }) {
  const { incomingCall, ongoingCall, hasNewMessage } = notifications;
  const { pressNotificationAction } = controls;
  const openApp = () => controls.setAppState('active');

  async function openAppWithAction(action) {
    await openApp();
    await pressNotificationAction(action);
  }

  return (
    <section className="system-screen" aria-label="Lock screen">
      <header className="clock" />
      {incomingCall && (
        <Notification
          title="Incoming call"
          body={incomingCall.peerName}
          onOpen={() => openAppWithAction({ type: 'openCall', roomId: incomingCall.roomId })}
          actions={{
            Decline: () =>
              pressNotificationAction({ type: 'decline', roomId: incomingCall.roomId }),
            Accept: () => openAppWithAction({ type: 'accept', roomId: incomingCall.roomId }),
          }}
        />
      )}
      {ongoingCall && (
        <Notification
          title="Call in progress"
          onOpen={() => openAppWithAction({ type: 'openCall', roomId: ongoingCall.roomId })}
          actions={{
            End: () => pressNotificationAction({ type: 'hangUp', roomId: ongoingCall.roomId }),
          }}
        />
      )}
      {hasNewMessage && (
        <Notification
          title="New message"
          onOpen={() => openAppWithAction({ type: 'openMessages' })}
        />
      )}
      <button className="app-launcher" onClick={openApp}>
        <AppIcon size={60} />
        Open Fiveline
      </button>
    </section>
  );
}
