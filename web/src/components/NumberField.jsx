import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';
import { useEffect, useRef, useState } from 'react';

/**
 * A transparent input over five digit cells. Text that is not a number stays in the input as it was
 * entered, and becomes visible, so that nothing is ever cut down to someone else's number.
 */
export default function NumberField({ value, errorText, isReadOnly, onChange }) {
  const inputRef = useRef(null);
  const [selection, setSelection] = useState({ start: value.length, end: value.length });
  const { digits } = parseNumber(value);

  useEffect(() => inputRef.current.focus({ preventScroll: true }), []);

  function updateSelection({ target }) {
    setSelection({ start: target.selectionStart, end: target.selectionEnd });
  }

  // Replacing the value during a composition would make the input method repeat its text.
  function handleChange(event) {
    const text = event.target.value;
    onChange(event.nativeEvent.isComposing ? text : (parseNumber(text).digits ?? text));
    updateSelection(event);
  }

  // A complete number replaces the content instead of extending it.
  function handlePaste(event) {
    const pastedNumber = parseNumber(event.clipboardData.getData('text'));
    if (isReadOnly || !pastedNumber.isComplete) return;
    event.preventDefault();
    onChange(pastedNumber.digits);
    setSelection({ start: NUMBER_LENGTH, end: NUMBER_LENGTH });
  }

  const caretIndex = Math.min(selection.start, digits?.length ?? 0);

  return (
    <div className="number-field">
      <label htmlFor="number-input">Number to call</label>
      <div className="number-entry" data-is-text-visible={digits === undefined}>
        <input
          ref={inputRef}
          id="number-input"
          inputMode="numeric"
          enterKeyHint="go"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          value={value}
          readOnly={isReadOnly}
          aria-invalid={Boolean(errorText)}
          aria-describedby={errorText ? 'number-error' : undefined}
          onChange={handleChange}
          onCompositionEnd={handleChange}
          onPaste={handlePaste}
          onSelect={updateSelection}
        />
        <div className="number-cells" aria-hidden="true">
          {Array.from({ length: NUMBER_LENGTH }, (_, index) => (
            <span
              key={index}
              data-has-caret={index === caretIndex}
              data-is-selected={index >= selection.start && index < selection.end}
            >
              {digits?.[index]}
            </span>
          ))}
        </div>
      </div>
      {errorText && (
        <p id="number-error" className="field-error" role="alert">
          {errorText}
        </p>
      )}
    </div>
  );
}
