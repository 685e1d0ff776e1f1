/** What the phone's own settings can put in an alarm's way. */
export type PhoneObstacle = 'permission' | 'sound' | 'criticalAlerts' | 'channel' | 'doNotDisturb' | 'totalSilence';
export type Obstacle = PhoneObstacle | 'unregistered' | 'ended' | 'offCall';

/** `mend` is the label of the button. */
export const OBSTACLES: Record<Obstacle, { title: string; detail: string; mend: string }> = {
  permission: {
    title: 'Notifications are not allowed',
    detail: 'No alert reaches this phone while the app is closed.',
    mend: 'Open system settings',
  },
  sound: {
    title: 'Sounds are switched off',
    detail: 'Alerts arrive in silence. Switch on Sounds, under Notifications.',
    mend: 'Switch on sounds',
  },
  criticalAlerts: {
    title: 'Critical Alerts are not allowed',
    detail: 'The silent switch will silence an alarm. Switch them on, under Notifications.',
    mend: 'Allow Critical Alerts',
  },
  channel: {
    title: 'Critical alerts are silenced',
    detail: 'They are switched off or have no sound in the system’s settings.',
    mend: 'Switch on their sound',
  },
  doNotDisturb: {
    title: 'Do Not Disturb would silence an alarm',
    detail: 'So would Bedtime mode. Switch on “Override Do Not Disturb” for critical alerts.',
    mend: 'Let alarms through',
  },
  totalSilence: {
    title: 'Do Not Disturb allows no exceptions',
    detail: 'Switch it off, or set it to allow priority notifications.',
    mend: 'Open sound settings',
  },
  unregistered: {
    title: 'This phone is not registered for push',
    detail: 'The app keeps trying while it is open.',
    mend: 'Try again',
  },
  ended: {
    title: 'The push service lost this phone',
    detail: 'It refused a push, so the server ended the phone’s token. A test will show whether a new one works.',
    mend: 'Register again and test',
  },
  offCall: {
    title: 'You are off call',
    detail: 'Alerts go to those on call first.',
    mend: 'Go on call',
  },
};
