export default {
  title: 'Send',
  continue: 'Continue',
  allow: 'Allow',
  emptyDirectory: 'Empty folder',
  startFailed: 'Couldn’t start sending. {{reason}}',
  endedByPolicy: 'Your office’s rules have changed, so the session was ended.',
  files: {
    title: 'Files',
    empty: 'Choose files or whole folders to hand to devices nearby.',
    add: 'Add files',
    confirmAdd: 'Add',
    remove: 'Remove {{name}}',
    showMore: 'Show {{count}} more',
    leftOut: 'Left out',
    excluded_one: '1 file has a viewing limit and can’t be passed on. It is left out.',
    excluded_other: '{{count}} files have a viewing limit and can’t be passed on. They are left out.'
  },
  transport: {
    title: 'Send over',
    overSize: '{{size}} is over the {{limit}} recommended for {{transport}}. You can still send it.',
    justOverSize: 'This is just over the {{limit}} recommended for {{transport}}. You can still send it.',
    estimate: 'Takes about {{duration}} for each device.'
  },
  password: {
    title: 'Password',
    toggle: 'Ask for a password',
    confirmation: 'Repeat password',
    hint: '4 to 16 characters. Share it in person.'
  },
  viewLimit: {
    title: 'Viewing limit',
    unviewable_one: 'Handout can’t show “{{name}}”, and a limit keeps it from other apps. Nobody could open it.',
    unviewable_other: 'Handout can’t show {{count}} of these files, such as “{{name}}”, and a limit keeps them from other apps. Nobody could open them.'
  },
  replace: {
    title: 'Replace session?',
    message: 'Another session is still open. Starting this one ends it, along with anything it is sending.',
    confirm: 'Replace'
  },
  session: {
    title: 'Session',
    visibleAs: 'Visible nearby as',
    notVisible: 'Not visible right now',
    stillOpen: 'Others can join until you end the session.',
    start: 'Start',
    stop: 'Stop',
    end: 'End session',
    minimize: 'Minimize',
    retry: 'Retry {{count}} failed',
    sendToMore: 'Send to {{count}} more',
    locked: 'Too many wrong passwords were tried, so no one new can join. Start a new session to add devices.',
    extraPeers_one: '1 more device wants to join. {{transport}} works best with up to {{limit}}, so sending may be slower.',
    extraPeers_other: '{{count}} more devices want to join. {{transport}} works best with up to {{limit}}, so sending may be slower.',
    admit_one: 'Let it join',
    admit_other: 'Let them join',
    peersWaiting_one: '1 device is waiting',
    peersWaiting_other: '{{count}} devices are waiting',
    states: {
      preparing: 'Preparing files',
      advertising: 'Waiting for devices',
      transferring: 'Sending over {{transport}}',
      completed_one: 'Sent to 1 device',
      completed_other: 'Sent to {{count}} devices',
      failed_one: '1 device failed',
      failed_other: '{{count}} devices failed'
    }
  },
  stop: {
    title: 'Stop sending?',
    message_zero: 'No one else will be able to join.',
    message_one: '1 device doesn’t have all the files yet. It keeps those that have arrived.',
    message_other: '{{count}} devices don’t have all the files yet. They keep those that have arrived.',
    cancel: 'Keep going',
    confirm: 'Stop'
  },
  join: {
    title: 'Not showing up?',
    invite: 'Add a device',
    scan: 'Scan with the camera, or enter this address in Receive.',
    qrCode: 'QR code to join this session',
    wifi: 'On the other device, join the same Wi-Fi network and open Receive.',
    bluetooth: 'On the other device, open Receive and choose Bluetooth. Keep it within a few steps of this one.'
  },
  peers: {
    title: 'Devices',
    joined: 'Joined',
    count: '{{count}} of {{limit}}',
    empty: 'No one yet. Ask the others to open Receive and tap “{{name}}”.',
    label: '{{name}}: {{description}}',
    verified_zero: 'Received',
    verified_one: '1 file received and checked',
    verified_other: '{{count}} files received and checked',
    awaitingReturn: 'Waiting for it to reconnect',
    joinedLate: 'Ready for the files',
    send: 'Send',
    sendTo: 'Send to {{name}}',
    retry: 'Retry',
    remove: 'Remove from session',
    statuses: {
      authenticating: 'Connecting',
      authenticating_password: 'Entering password',
      awaitingAdmission: 'Needs your OK',
      reviewing: 'Deciding',
      ready: 'Ready',
      sending: 'Sending',
      retrying: 'Retrying',
      done: 'Done',
      refused: 'Refused',
      failed: 'Failed'
    }
  },
  progress: { label: 'Overall progress', bytes: '{{transferred}} of {{total}}', remaining: 'about {{duration}} left' },
  notification: { title: 'Files sent', body_one: '1 device has received your files.', body_other: '{{count}} devices have received your files.' },
  reasons: {
    'app-in-background': 'The app went to the background',
    cancelled: 'Cancelled on that device',
    'connection-lost': 'The connection was lost',
    'damaged-file': 'A file arrived damaged',
    declined: 'Declined the files',
    'disk-full': 'Not enough space on that device',
    'file-unreadable': 'A file on this device couldn’t be read',
    'forbidden-by-policy': 'Its office rules don’t allow receiving',
    'newer-version': 'It has a newer Handout. Update this app',
    'password-downgrade': 'It expected a password',
    'protocol-violation': 'The connection was disturbed',
    'session-full': 'The session was full',
    'session-locked': 'Too many wrong passwords in this session',
    'storage-failed': 'It couldn’t save a file',
    unknown: 'Something went wrong',
    'wrong-password': 'Wrong password three times'
  },
  problems: {
    wifi: {
      radioOff: { title: 'Wi-Fi is off', message: 'Turn on Wi-Fi and join the same network as the other device.' },
      noNetwork: {
        title: 'No Wi-Fi network',
        message: 'Join the same Wi-Fi network as the other device, or use Bluetooth.',
        message_ios: 'Join the same Wi-Fi network as the other device, let it join your Personal Hotspot, or use Bluetooth.'
      },
      permissionRequired: { title: 'Permission needed', message: 'Handout needs your permission to find devices on this network.' },
      permissionDenied: {
        title: 'Permission needed',
        message: 'Handout isn’t allowed to find devices on this network. In Settings, turn on Local Network for Handout.',
        message_android: 'Handout isn’t allowed to find devices on this network. In Settings, open Permissions and allow Nearby devices.'
      },
      unsupported: { title: 'No Wi-Fi', message: 'This device can’t transfer over Wi-Fi. Use Bluetooth instead.' },
      failed: { title: 'Wi-Fi isn’t working', message: 'Handout can’t use this network right now. It keeps trying.' }
    },
    bluetooth: {
      radioOff: { title: 'Bluetooth is off', message: 'Turn on Bluetooth and Wi-Fi (no network needed)' },
      wifiRadioOff: { title: 'Wi-Fi is off', message: '$t(send:problems.bluetooth.radioOff.message)' },
      permissionRequired: { title: 'Permission needed', message: 'Handout needs your permission to use Bluetooth.' },
      permissionDenied: {
        title: 'Permission needed',
        message: 'Handout isn’t allowed to use Bluetooth. In Settings, turn on Bluetooth for Handout.',
        message_android: 'Handout isn’t allowed to use Bluetooth. In Settings, open Permissions and allow Nearby devices, or Location on older phones.'
      },
      unsupported: { title: 'No Bluetooth', message: 'This device can’t transfer over Bluetooth. Use Wi-Fi instead.' },
      failed: {
        title: 'Can’t use Bluetooth',
        message: 'Bluetooth isn’t responding. Turn it off and on again, or use Wi-Fi.',
        'message_bluetooth-advertising-failed': 'This device can’t make itself visible over Bluetooth. Turn Bluetooth off and on again, or use Wi-Fi.',
        'message_bluetooth-busy': 'Bluetooth can’t send and receive at once. End the other session, or use Wi-Fi.',
        'message_bluetooth-location-disabled': 'Turn on Location. This version of Android needs it to find Bluetooth devices.'
      }
    }
  },
  errors: {
    'directory-too-deep': 'Folders can be sent up to 32 levels deep. Choose one further in.',
    'file-too-large': 'A file over 2 GB can’t be sent. Remove it to go on.',
    'file-unreadable': 'One of the files couldn’t be read.',
    'manifest-too-large': 'The list of names is too long for one session. Send fewer files at a time.',
    'too-many-files': 'One session holds up to 10,000 files and 10,000 folders. Send fewer at a time.'
  }
}
