import { LOGO_BAR_HEIGHTS } from '@fiveline/client/presentation/numberAvatar.js';

import Bars from './Bars.jsx';

export default function Logo() {
  return (
    <p className="logo">
      <Bars heights={LOGO_BAR_HEIGHTS} />
      fiveline
    </p>
  );
}
