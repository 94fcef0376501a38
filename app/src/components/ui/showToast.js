import Toast from 'react-native-toast-message';

const DURATION_MS = 3_000;
const ACTION_DURATION_MS = 6_000;

/**
 * @param {string} text
 * @param {{ tone?: 'neutral' | 'success' | 'warning' | 'destructive',
 *   action?: { label: string, onPress: () => void } }} [options]
 */
export function showToast(text, { tone = 'neutral', action } = {}) {
  Toast.show({
    text1: text,
    props: { tone, action },
    visibilityTime: action ? ACTION_DURATION_MS : DURATION_MS,
  });
}
