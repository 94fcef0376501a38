import AppIcon from './AppIcon.jsx';

/** @param {{ actions?: Record<string, () => void> }} props `actions` maps labels to handlers. */
export default function Notification({ title, body = 'Fiveline', onOpen, actions = {} }) {
  return (
    <article className="notification" aria-label={title}>
      <button className="notification-content" onClick={onOpen}>
        <AppIcon size={38} />
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      <div className="notification-actions">
        {Object.entries(actions).map(([label, onClick]) => (
          <button key={label} onClick={onClick}>
            {label}
          </button>
        ))}
      </div>
    </article>
  );
}
