/**
 * Runs `onChange(value, listenerApi)` whenever the result of `selector` changes. Watchers run in
 * the order they were added.
 */
export function watchState(startListening, selector, onChange) {
  startListening({
    predicate: (action, state, previousState) => selector(state) !== selector(previousState),
    effect: (action, listenerApi) => onChange(selector(listenerApi.getState()), listenerApi),
  });
}
