import { logError } from '@fiveline/client/logError.js';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectAppState } from '../../store/device/deviceSlice';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

/** The image of a draft, in memory. The system's photo picker needs no permission; the camera does. */
export function useDraftImage() {
  const { messages, permissions } = useServices();
  const isActive = useSelector(selectAppState) === 'active';
  const [image, setImage] = useState(null);
  const [cameraPermission, setCameraPermission] = useState('undetermined');

  // The user may return from Settings with another answer.
  useEffect(() => {
    if (!isActive) return;
    permissions
      .getStatus('camera')
      .then(setCameraPermission, (error) => logError('getCameraPermission', error));
  }, [isActive, permissions]);

  const { runAction, isPending, error, clearError } = useAsyncAction(async (source) => {
    if (source === 'camera') {
      const permission = await permissions.requestPermission('camera');
      setCameraPermission(permission);
      if (permission !== 'granted') return;
    }
    const pickedImage = await messages.pickImage(source);
    if (pickedImage) setImage(pickedImage);
  });

  return {
    image,
    isCameraDenied: cameraPermission === 'denied',
    isPending,
    error,
    clearError,
    pickImage: runAction,
    removeImage: () => setImage(null),
    openSettings: permissions.openSettings,
  };
}
