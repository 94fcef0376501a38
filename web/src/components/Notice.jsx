export default function Notice({ icon: Icon, title, message }) {
  return (
    <div className="notice" role="alert">
      <Icon size={20} />
      <div>
        <p className="notice-title">{title}</p>
        {message && <p className="caption">{message}</p>}
      </div>
    </div>
  );
}
