import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import Banner from '../ui/Banner';

export const KEY_CHANGED_TEXT = getErrorText({ code: ERROR_CODES.keyChanged });

export default function KeyChangeBanner({ actions }) {
  return (
    <Banner
      icon={TriangleAlert}
      title={KEY_CHANGED_TEXT}
      message="It may belong to someone else now."
      actions={actions}
    />
  );
}
