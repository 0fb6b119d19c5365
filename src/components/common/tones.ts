import type { TextColor } from './AppText';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** A tinted background with the foreground colour that is legible on it. */
export const TONE_STYLES: Record<Tone, { backgroundClass: string; color: TextColor }> = {
  primary: { backgroundClass: 'bg-primary-subtle', color: 'primary' },
  success: { backgroundClass: 'bg-success-subtle', color: 'success' },
  warning: { backgroundClass: 'bg-warning-subtle', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-subtle', color: 'danger' },
  neutral: { backgroundClass: 'bg-surface-muted', color: 'text-secondary' },
};
