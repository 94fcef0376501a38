import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import AppIcon from '../system/AppIcon.jsx';
import FramedPhone from './FramedPhone.jsx';
import './workbench.css';

export default function Workbench({ websiteUrl }) {
  return (
    <div className="workbench">
      <header>
        <AppIcon size={32} />
        <h1>Fiveline preview</h1>
        <p>Dial one phone from the other. Both use your microphone, so wear headphones.</p>
        <a href={websiteUrl} target="_blank" rel="noreferrer">
          Call from the website <ArrowUpRight size={16} />
        </a>
      </header>
      <main>
        <FramedPhone deviceName="A" platform="ios" title="Phone A" subtitle="iOS" />
        <FramedPhone deviceName="B" platform="android" title="Phone B" subtitle="Android" />
      </main>
    </div>
  );
}
