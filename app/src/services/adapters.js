// The device capabilities that an entry point hands to `createServices`. `src/native/` implements
// them for phones. Each `subscribe…` method returns a function that unsubscribes. Each `on…` method
// takes one handler for the life of the process, and must be called while the entry point runs.

/**
 * @typedef {object} Adapters
 * @property {{ websiteAddress: string }} config
 * @property {ReturnType<import('@fiveline/client/backend/createBackend.js').createBackend>} backend
 * @property {import('@fiveline/client/crypto/sodium.js').Sodium} sodium
 * @property {WebRtc} webRtc
 * @property {KeyValueStorage} secureStorage Survives a reinstall on iOS.
 * @property {KeyValueStorage} storage
 * @property {() => Promise<Database>} openDatabase Opens a new connection to the app's database.
 * @property {Biometrics} biometrics
 * @property {Images} images
 * @property {Permissions} permissions
 * @property {{ getText(): Promise<string>, setText(text: string): Promise<void> }} clipboard
 * @property {{ shareText(text: string): Promise<void> }} sharing
 * @property {{ playImpact(): void }} haptics
 * @property {Connectivity} connectivity
 * @property {AppLifecycle} appLifecycle
 * @property {ScreenCapture} screenCapture
 * @property {CallAudio} callAudio
 * @property {Notifications} notifications
 * @property {PushGateway} pushGateway
 */

/**
 * @typedef {object} WebRtc
 * @property {(configuration: RTCConfiguration) => RTCPeerConnection} createPeerConnection
 * @property {() => Promise<MediaStream>} openMicrophone Asks for permission if necessary. Rejects
 *   with `microphone-denied` or `microphone-unavailable`.
 * @property {(stream: MediaStream) => void} closeMicrophone
 * @property {(track: MediaStreamTrack | null) => void} setRemoteTrack Plays `track`; `null` stops.
 *   A phone plays every remote audio track by itself, until its connection closes.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync' | 'withTransactionAsync'>} Database
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'fingerprint' | 'passcode' | 'none'>} getMethod
 * @property {(promptText: string) =>
 *   Promise<'success' | 'cancelled' | 'lockedOut' | 'failed'>} authenticate
 */

/**
 * @typedef {object} Images
 * @property {(source: 'library' | 'camera') =>
 *   Promise<{ uri: string, width: number, height: number, fileSize?: number } | null>} pickImage
 *   Resolves `null` if the user cancels. `'camera'` requires the camera permission. Leaves a
 *   temporary file.
 * @property {(uri: string, options: { maxEdge: number, quality: number }) =>
 *   Promise<{ bytes: Uint8Array, width: number, height: number }>} encodeJpeg Upright, without
 *   metadata, and never enlarged. Rejects if `uri` is not an image. Leaves a temporary file.
 * @property {() => Promise<void>} deleteTemporaryFiles
 */

/**
 * @typedef {'microphone' | 'camera' | 'notifications'} PermissionName The photo library needs no
 *   permission: the system's picker runs outside the app and returns only the chosen image.
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (network: { isOnline: boolean, type: string }) => void) => () => void}
 *   subscribe Reports the current network during or soon after the call, then each change.
 */

/**
 * @typedef {'active' | 'inactive' | 'background'} AppState
 * @typedef {object} AppLifecycle
 * @property {() => AppState} getState
 * @property {(listener: (state: AppState) => void) => () => void} subscribe
 */

/**
 * @typedef {'earpiece' | 'speaker' | 'headset'} AudioRoute
 * @typedef {object} CallAudio
 * @property {() => void} startRingtone Also vibrates. Opens no audio session for recording.
 * @property {() => void} stopRingtone
 * @property {() => void} startSession Routes audio for a call, and turns the proximity sensor on.
 * @property {() => void} stopSession
 * @property {() => void} startRingback Requires a session.
 * @property {() => void} stopRingback
 * @property {(isSpeakerOn: boolean) => void} setSpeakerOn
 * @property {(listener: (route: AudioRoute) => void) => () => void} subscribeToRoute
 */

/**
 * @typedef {{ type: 'accept' | 'decline' | 'hangUp' | 'openCall', roomId: string } |
 *   { type: 'openMessages' }} NotificationAction
 * @typedef {object} Notifications
 * @property {(call: { roomId: string, peerName: string }) => Promise<void>} showIncomingCall Rings
 *   until `clearCall` or `showOngoingCall`.
 * @property {(call: { roomId: string }) => Promise<void>} showOngoingCall Keeps the microphone
 *   usable in the background. Requires the microphone permission.
 * @property {() => Promise<void>} clearCall
 * @property {() => Promise<void>} showNewMessage
 * @property {() => Promise<void>} clearMessages
 * @property {(handler: (action: NotificationAction) => Promise<void>) => void} onAction Also
 *   reports the action that launched the app. On iOS the types are `openCall` and `openMessages`.
 */

/**
 * @typedef {object} ScreenCapture Capture is blocked while any `key` is held.
 * @property {(key: string) => Promise<void>} preventCapture Rejects if the app has no window.
 * @property {(key: string) => Promise<void>} allowCapture
 */

/**
 * @typedef {{ type: 'call', roomId: string } | { type: 'message' }} PushPayload
 * @typedef {object} PushGateway
 * @property {'ios' | 'android'} platform
 * @property {() => Promise<string | null>} register Resolves the operating system's push token.
 *   Offline it rejects or stays pending.
 * @property {(handler: (token: string) => void) => void} onTokenChange
 * @property {(handler: (payload: PushPayload) => Promise<void>) => void} onWake Android keeps a
 *   closed app running until the promise of `handler` resolves. iOS calls it only in the foreground.
 */

export {};
