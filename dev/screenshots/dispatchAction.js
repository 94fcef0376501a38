/** Puts the app into a state that takes too long, or too rare a fault, to reach through its UI. */
export function dispatchAction(phone, type, payload) {
  return phone.page.evaluate((action) => window.fiveline.store.dispatch(action), { type, payload });
}
