/** @param {{ icon: Function, tone?: 'accent' | 'success' | 'neutral' }} props */
export default function IconTile({ icon: Icon, tone = 'accent' }) {
  return (
    <span className="icon-tile" data-tone={tone}>
      <Icon size={18} />
    </span>
  );
}
