import { formatVerificationCode } from '@fiveline/client/presentation/callText.js';
import { ShieldCheck } from 'lucide-react';

import IconTile from './IconTile.jsx';

export default function VerificationCode({ code }) {
  return (
    <div className="verification">
      <IconTile icon={ShieldCheck} tone="success" />
      <div>
        <p className="caption">Both of you should see</p>
        <p className="verification-code" data-testid="verification-code" aria-hidden="true">
          {formatVerificationCode(code)}
        </p>
        <p className="visually-hidden">{[...code].join(' ')}</p>
      </div>
    </div>
  );
}
