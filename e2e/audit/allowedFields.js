// Everything that may be stored, by name. docs/privacy.md must describe an addition to these lists.

const INVITATION_FIELDS = [
  'from',
  'to',
  'callerPublicKey',
  'calleePublicKey',
  'keyCommitment',
  'iceServers',
  'expiresAt',
];

/** Includes the documents of open calls and unread messages, which other test files create. */
export const FIELDS_BY_COLLECTION = {
  numbers: [
    'number',
    'registrationId',
    'publicKey',
    'deviceTokenHash',
    'status',
    'createdAt',
    'lastSeenAt',
    'pushToken',
    'pushPlatform',
    'allowsWebCallers',
    'isDoNotDisturbOn',
    'releasedAt',
  ],
  registrations: ['number'],
  pendingReleases: ['expiresAt'],
  blockedRegistrations: ['blockIds'],
  rateLimitCounters: ['count', 'expiresAt'],
  sendTombstones: ['expiresAt'],
  unreadSlots: ['index', 'senderHash', 'recipientHash', 'envelopeHash', 'blockId', 'expiresAt'],
  envelopes: [
    'id',
    'to',
    'from',
    'senderPublicKey',
    'nonce',
    'ciphertext',
    'imageRef',
    'sentAt',
    'expiresAt',
  ],
  imageBlobs: ['ref', 'nonce'],
  chunks: ['ciphertext'],
  calls: [...INVITATION_FIELDS, 'state', 'endReason'],
  incomingCalls: [...INVITATION_FIELDS, 'roomId'],
  participants: ['ephemeralKey', 'signals', 'acceptedAt'],
};

export const AUTH_USER_FIELDS = [
  'uid',
  'emailVerified',
  'disabled',
  'metadata',
  'tokensValidAfterTime',
  'providerData',
];

/** The fields of each stored record's `value`. */
export const DEVICE_FIELDS_BY_KEY = {
  deviceIdentity: ['publicKey', 'secretKey', 'number', 'deviceToken'],
  numberStatus: ['numberState', 'clockOffsetMs'],
  blockedNumbers: ['number', 'blockId', 'pendingAction'],
};
