import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** Announces `children` (a string) to screen readers. Renders nothing if it is empty. */
export default function ErrorText({ isCentered = false, children }) {
  useAnnouncement(children);
  if (!children) return null;

  return (
    <AppText role="alert" variant="captionStrong" color="destructiveText" isCentered={isCentered}>
      {children}
    </AppText>
  );
}
