/**
 * An inactive button stays focusable, so keyboard focus is never lost. The second click of a double
 * click is ignored, because it can land on the button that has replaced the first one.
 *
 * @param {{ variant?: 'primary' | 'quiet' | 'control' | 'destructive' }} props
 */
export default function Button({ variant = 'primary', isInactive, onClick, ...attributes }) {
  function handleClick(event) {
    if (event.detail > 1) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      aria-disabled={isInactive}
      onClick={handleClick}
      {...attributes}
    />
  );
}
