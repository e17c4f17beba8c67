import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function buzz(strength: 'Light' | 'Medium' = 'Light'): void {
  impactAsync(ImpactFeedbackStyle[strength]).catch(() => undefined);
}
