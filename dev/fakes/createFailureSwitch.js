/** Makes the next `failureCount` calls of `throwIfArmed` throw an Error with `message`. */
export function createFailureSwitch(message) {
  let remainingFailureCount = 0;
  return {
    arm(failureCount = 1) {
      remainingFailureCount = failureCount;
    },
    throwIfArmed() {
      if (remainingFailureCount === 0) return;
      remainingFailureCount -= 1;
      throw new Error(message);
    },
  };
}
