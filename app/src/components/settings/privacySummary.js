// What the Privacy screen states. docs/privacy.md holds the detail: change both together.

import { MESSAGE_LIFETIME_DAYS, NUMBER_REUSE_DELAY_DAYS } from '@fiveline/contract/limits.js';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Camera from 'lucide-react-native/icons/camera';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import Wifi from 'lucide-react-native/icons/wifi';

export const PRIVACY_SECTIONS = [
  {
    title: 'Never known',
    tone: 'success',
    facts: [
      {
        icon: LockKeyhole,
        title: 'What you say or send',
        subtitle: 'Calls, messages and images are encrypted from your phone to theirs.',
      },
      {
        icon: UserX,
        title: 'Your name or contacts',
        subtitle: 'No account, e-mail, phone number or location. No ads or tracking.',
      },
    ],
  },
  {
    title: 'On our server',
    tone: 'accent',
    facts: [
      {
        icon: Hash,
        title: 'Your number',
        subtitle: `With your public key, your settings, a notification token, and when you joined and last opened Fiveline. Releasing it erases these, and the number rests for ${NUMBER_REUSE_DELAY_DAYS} days.`,
      },
      {
        icon: ArrowLeftRight,
        title: 'Who contacts whom, briefly',
        subtitle: `Both numbers and the time, until a call ends or a message is read, or for ${MESSAGE_LIFETIME_DAYS} days if it never is. The server also sees, but doesn't keep, the numbers you look up or save.`,
      },
      {
        icon: Ban,
        title: 'Your blocks',
        subtitle: `They are scrambled, but whoever runs Fiveline could work out who blocked whom and, for ${MESSAGE_LIFETIME_DAYS} days, that a blocked number wrote to you.`,
      },
      {
        icon: Gauge,
        title: 'Counts that stop abuse',
        subtitle:
          'How often a number or internet address is used, never who contacted whom. They are scrambled, and deleted within about a day.',
      },
      {
        icon: Timer,
        title: 'Traces that name nobody',
        subtitle: `That some call ended, for an hour, and that some message was sent, for ${MESSAGE_LIFETIME_DAYS} days. Anything deleted can be recovered for one more hour.`,
      },
    ],
  },
  {
    title: 'On this phone',
    tone: 'accent',
    facts: [
      {
        icon: BookMarked,
        title: 'Your keys and lists',
        subtitle:
          'Your secret key, your phonebook with its keys, your blocked numbers, and the sender and time of unread messages. No call or message history. Keys of numbers you call or exchange messages with stay in memory until the app closes.',
      },
    ],
  },
  {
    title: 'What others see',
    tone: 'accent',
    facts: [
      {
        icon: Wifi,
        title: 'Your internet address',
        subtitle:
          "Our server and call relay see it. So does Google, which hosts the server and can keep it with your number for some weeks. The people you talk to don't.",
      },
      {
        icon: Bell,
        title: "When you're notified",
        subtitle:
          "Apple or Google sees when a call or message reaches you, but not who from. Android shows a caller's number on the lock screen, and in its notification history if that is on.",
      },
    ],
  },
  {
    title: 'Limits',
    tone: 'warning',
    facts: [
      {
        icon: PhoneOff,
        title: 'No emergency calls',
        subtitle: "Use your phone's own dialler for those.",
      },
      {
        icon: Fingerprint,
        title: 'First contact rests on trust',
        subtitle:
          "A dishonest server could pose as someone. Only comparing a call's code or a key fingerprint rules that out. Save a number to be warned whenever its key changes.",
      },
      {
        icon: Hash,
        title: 'A number is short, not secret',
        subtitle:
          'Anyone can guess it, and a caller can tell whether your phone is online. A determined attacker could take every free number.',
      },
      {
        icon: ArrowLeftRight,
        title: 'Whoever runs Fiveline can link things',
        subtitle:
          'They could guess a recent contact by matching times, and tell that a new number is on the same phone as your old one.',
      },
      {
        icon: Ban,
        title: 'A block stops one number',
        subtitle:
          'The same person can try another number or the website, and so work out that you blocked them.',
      },
      {
        icon: Camera,
        title: "Read once isn't copy-proof",
        subtitle: 'The other person can photograph their screen or record a call.',
      },
      {
        icon: KeyRound,
        title: 'A stolen key opens old messages',
        subtitle:
          "Someone with either phone's secret key could read encrypted messages they had copied earlier. Past calls stay safe.",
      },
      {
        icon: Globe,
        title: 'Web callers trust the website',
        subtitle: 'Whoever serves the page could change what it does.',
      },
    ],
  },
];
