export default {
  saveFailed: 'Couldn’t save the setting. {{reason}}',
  deviceName: {
    section: 'This device',
    subtitle: 'The name that others see',
    title: 'Device name',
    message: 'Colleagues nearby see this name when you send or receive.',
    label: 'Name',
    notice: 'Colleagues will see this device as “{{deviceName}}”.',
    keep: 'Keep it',
    change: 'Change it'
  },
  defaults: {
    section: 'Defaults',
    transport: 'Send over',
    viewLimitMessage: 'Send starts with this limit. You can change it each time.',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' }
  },
  permissions: {
    section: 'Permissions',
    names: { localNetwork: 'Local network', bluetooth: 'Bluetooth', notifications: 'Notifications' },
    statuses: { granted: 'Allowed', denied: 'Denied', unavailable: 'Not available' },
    allow: 'Allow',
    allowNamed: 'Allow {{name}}',
    howToGrant: 'Turn on in device settings'
  },
  lock: {
    section: 'Launch lock',
    switch: 'Ask for a password',
    prompt: 'Enter your password to open your files.',
    password: 'Password',
    unlock: 'Unlock',
    blocked: 'Five wrong entries. Try again in {{countdown}}.',
    blockAnnouncement: 'Five wrong entries. Try again in a minute.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    confirmation: 'New password again',
    noRecovery: 'This password can’t be recovered. If you forget it, you can’t open your files.',
    enable: { title: 'Set a password', confirm: 'Turn on', done: 'The launch lock is on.' },
    replace: { title: 'Change password', confirm: 'Change', done: 'Your password has been changed.' },
    disable: { title: 'Turn lock off', confirm: 'Turn off', done: 'The launch lock is off.' }
  },
  errors: {
    'current-password-empty': 'Enter your current password.',
    'device-name-empty': 'Enter a name.',
    'device-name-too-long': 'Use 32 characters or fewer.',
    'wrong-password_one': 'Wrong password. {{count}} try left.',
    'wrong-password_other': 'Wrong password. {{count}} tries left.'
  }
}
