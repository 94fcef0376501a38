import { selectSodiumFunctions } from '@fiveline/client/crypto/sodium.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as libsodium from 'react-native-libsodium';

import { appLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { createCallAudio } from './callAudio';
import { connectivity } from './connectivity';
import { createDatabaseOpener } from './database';
import { images } from './images';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { createPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { clipboard, haptics, screenCapture, sharing } from './systemServices';
import { webRtc } from './webRtc';

/** @returns {Omit<import('../services/adapters').Adapters, 'backend' | 'config'>} */
export function createNativeAdapters() {
  const sodium = selectSodiumFunctions(libsodium);
  return {
    appLifecycle,
    biometrics,
    callAudio: createCallAudio(),
    clipboard,
    connectivity,
    haptics,
    images,
    notifications: createNotifications(),
    openDatabase: createDatabaseOpener({ secureStorage, sodium }),
    permissions,
    pushGateway: createPushGateway(),
    screenCapture,
    secureStorage,
    sharing,
    sodium,
    storage: AsyncStorage,
    webRtc,
  };
}
