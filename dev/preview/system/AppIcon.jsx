const BAR_HEIGHTS = ['24%', '42%', '58%', '42%', '24%'];

export default function AppIcon({ size }) {
  return (
    <span className="app-icon" style={{ fontSize: size }}>
      {BAR_HEIGHTS.map((height, index) => (
        <span key={index} style={{ height }} />
      ))}
    </span>
  );
}
