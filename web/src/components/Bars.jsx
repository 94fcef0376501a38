/** The five-bar motif, in the current text colour. `heights` are fractions of the font size. */
export default function Bars({ heights }) {
  return (
    <span className="bars" aria-hidden="true">
      {heights.map((height, index) => (
        <span key={index} style={{ height: `${height}em` }} />
      ))}
    </span>
  );
}
