import { Eraser, EyeOff, Lock } from 'lucide-react';

import IconTile from './IconTile.jsx';

const FEATURES = [
  { icon: Lock, text: 'End-to-end encrypted' },
  { icon: EyeOff, text: 'They see “Web caller”, never your IP address' },
  { icon: Eraser, text: 'No call log on either side' },
];

export default function FeatureList() {
  return (
    <ul className="features">
      {FEATURES.map(({ icon, text }) => (
        <li key={text}>
          <IconTile icon={icon} />
          {text}
        </li>
      ))}
    </ul>
  );
}
