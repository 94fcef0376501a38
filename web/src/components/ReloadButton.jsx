import { RotateCw } from 'lucide-react';

import Button from './Button.jsx';

export default function ReloadButton() {
  return (
    <Button onClick={() => window.location.reload()}>
      <RotateCw size={18} />
      Reload the page
    </Button>
  );
}
