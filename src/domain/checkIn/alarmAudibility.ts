const MIN_ALARM_VOLUME = 0.5;

export interface AlarmSettings {
  /** The alarm stream's volume, from 0 to 1. */
  volume: number;
  /** The alarm's notification channel is blocked or has no sound. */
  isChannelSilent: boolean;
  isBlockedByDoNotDisturb: boolean;
}

export type AudibilityProblem = 'silentChannel' | 'doNotDisturb' | 'lowVolume';

export const AUDIBILITY_PROBLEM_TITLES: Record<AudibilityProblem, string> = {
  silentChannel: 'The alarm is switched off',
  doNotDisturb: 'Do Not Disturb blocks the alarm',
  lowVolume: 'The alarm volume is low',
};

/** The volume is last, because Do Not Disturb makes it read 0 and prevents raising it. */
export function findAudibilityProblem(
  settings: AlarmSettings,
): AudibilityProblem | null {
  if (settings.isChannelSilent) {
    return 'silentChannel';
  }
  if (settings.isBlockedByDoNotDisturb) {
    return 'doNotDisturb';
  }
  return settings.volume < MIN_ALARM_VOLUME ? 'lowVolume' : null;
}
